import { SHAPE_TYPES, type ShapePayload, type ShapeType } from '@junk-journal/records';
import { shapeName } from '@/components/assets/shape-presets';
import { ShapePicture } from '@/components/assets/ShapePicture';
import { SampleChoice } from '@/components/pickers/SampleChoice';
import { onPaper } from '@/theme';
import { ScrollRow, shareAlong } from '@/components/pickers/ScrollRow';
import type { Property } from './Inspector';
import { colourProperty, sliderProperty } from './properties';
import { restyle } from './restyle';

const USUAL_BORDER = 6;
const OUTLINE_TYPES = SHAPE_TYPES.filter((type) => type !== 'grid');

/** A change that would show nothing without a border brings one. */
const bordered = ({ borderWidth }: ShapePayload) => ({ borderWidth: borderWidth || USUAL_BORDER });

const setType = restyle('shape', (shapeType: ShapeType, shape) => {
  if (shape.grid) return {};
  if (shapeType === 'line') return { shapeType, ...bordered(shape) };
  return {
    shapeType,
    height: shape.shapeType === 'line' ? Math.max(shape.height, shape.width / 2) : shape.height,
  };
});
const setFill = restyle('shape', (fill: string | null, shape) => ({
  fill,
  ...(fill === null && bordered(shape)),
}));
const setBorderColour = restyle('shape', (borderColour: string, shape) => ({
  borderColour,
  ...bordered(shape),
}));
const setBorderWidth = restyle('shape', (borderWidth: number) => ({ borderWidth }));
const setMarkColour = restyle('shape', (markColour: string, { grid }) =>
  grid ? { grid: { ...grid, markColour } } : {},
);

const TYPE_OPTIONS = OUTLINE_TYPES.map((shapeType) => {
  const shape = {
    shapeType,
    width: 120,
    height: 100,
    fill: null,
    borderColour: onPaper.outline,
    borderWidth: 8,
  };
  return {
    value: shapeType,
    label: shapeName(shapeType),
    captionless: true,
    sample: <ShapePicture shape={shape} size={38} />,
  };
});

export function shapeProperties(shape: ShapePayload): (Property | false)[] {
  const needsBorder = shape.fill === null || shape.shapeType === 'line';
  return [
    shape.shapeType !== 'grid' && {
      label: 'Type',
      icon: 'shapes-outline',
      control: (
        <ScrollRow startAt={shareAlong<ShapeType>(OUTLINE_TYPES, shape.shapeType)}>
          <SampleChoice<ShapeType>
            label="Type"
            options={TYPE_OPTIONS}
            value={shape.shapeType}
            onChange={setType.onChange}
          />
        </ScrollRow>
      ),
    },
    shape.shapeType !== 'line' &&
      colourProperty('Fill', {
        value: shape.fill,
        lead: 'Pastels',
        ...setFill,
        onClear: () => setFill.onChange(null),
      }),
    colourProperty('Border', { value: shape.borderColour, ...setBorderColour }),
    sliderProperty('Thickness', 'reorder-three-outline', {
      value: shape.borderWidth,
      min: needsBorder ? 1 : 0,
      max: 40,
      ...setBorderWidth,
    }),
    shape.grid?.mark
      ? colourProperty('Marks', { value: shape.grid.markColour, lead: 'Vintage', ...setMarkColour })
      : false,
  ];
}
