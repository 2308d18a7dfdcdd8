import type { Grid, ShapePayload, ShapeType } from '@junk-journal/records';
import type { Insertable } from './insertable';

/** Each is a fill with the ink that goes with it. They colour the page, so no theme changes them. */
export const SHAPE_COLOURS = [
  { name: 'Rose', fill: '#f2b8b5', ink: '#a8504f' },
  { name: 'Kraft', fill: '#d9b991', ink: '#7a5a35' },
  { name: 'Butter', fill: '#f7dc8b', ink: '#96701a' },
  { name: 'Sage', fill: '#b5cdaa', ink: '#4f7048' },
  { name: 'Sky', fill: '#aecbe3', ink: '#3c6488' },
  { name: 'Lilac', fill: '#cdbbe3', ink: '#6c5394' },
  { name: 'Ink', fill: '#3b3a40', ink: '#2b2a2e' },
] as const;

export type ShapeColour = (typeof SHAPE_COLOURS)[number];

export const SHAPE_GROUPS = [
  { value: 'filled', label: 'Filled' },
  { value: 'outline', label: 'Outline' },
  { value: 'trackers', label: 'Trackers & lines' },
] as const;

export type ShapePreset = Insertable & { tags: string[]; category: (typeof SHAPE_GROUPS)[number]['value'] };

type Measures = [name: string, width: number, height: number, tags: string];

const OUTLINES: Record<Exclude<ShapeType, 'grid' | 'line'>, Measures> = {
  rectangle: ['Rectangle', 420, 300, 'square box'],
  rounded: ['Rounded box', 420, 300, 'rectangle card'],
  ellipse: ['Circle', 340, 340, 'ellipse oval round dot'],
  heart: ['Heart', 340, 310, 'love'],
  star: ['Star', 350, 333, 'sparkle'],
  scallop: ['Scallop', 350, 350, 'badge rosette'],
  banner: ['Banner', 560, 150, 'ribbon title heading'],
  tag: ['Tag', 440, 220, 'label luggage'],
  bubble: ['Speech bubble', 420, 320, 'quote'],
  cloud: ['Cloud', 440, 270, 'thought'],
  arrow: ['Arrow', 420, 190, 'pointer'],
  triangle: ['Triangle', 350, 310, 'bunting'],
  diamond: ['Diamond', 300, 380, 'rhombus'],
  hexagon: ['Hexagon', 370, 320, 'honeycomb'],
};

const GRIDS: [Measures, Pick<Grid, 'rows' | 'columns' | 'cell' | 'gap' | 'mark'>][] = [
  [['Checkbox', 72, 72, 'tick todo task'], { rows: 1, columns: 1, cell: 'box', gap: 0, mark: 'tick' }],
  [['Checklist', 60, 420, 'tick todo tasks'], { rows: 5, columns: 1, cell: 'box', gap: 30, mark: 'tick' }],
  [['Week tracker', 644, 80, 'habit days'], { rows: 1, columns: 7, cell: 'circle', gap: 14, mark: 'fill' }],
  [['Month tracker', 644, 456, 'habit days'], { rows: 5, columns: 7, cell: 'circle', gap: 14, mark: 'fill' }],
  [['Habit grid', 630, 450, 'table tracker'], { rows: 5, columns: 7, cell: 'box', gap: 0, mark: 'cross' }],
  [
    ['Writing lines', 640, 420, 'ruled notes'],
    { rows: 6, columns: 1, cell: 'underline', gap: 0, mark: null },
  ],
];

function preset(
  category: ShapePreset['category'],
  [name, width, height, tags]: Measures,
  looks: Omit<ShapePayload, 'width' | 'height'>,
): ShapePreset {
  return {
    type: 'shape',
    id: `${category} ${name}`,
    name: category === 'outline' ? `${name} outline` : name,
    tags: tags.split(' '),
    category,
    shape: { width, height, ...looks },
  };
}

export function shapePresets({ fill, ink }: ShapeColour): ShapePreset[] {
  const outlines = Object.entries(OUTLINES) as [ShapeType, Measures][];
  const drawn = { fill: null, borderColour: ink, borderWidth: 6 };
  return [
    ...outlines.map(([shapeType, measures]) =>
      preset('filled', measures, { shapeType, ...drawn, fill, borderWidth: 0 }),
    ),
    preset('trackers', ['Line', 560, 40, 'rule divider'], { shapeType: 'line', ...drawn }),
    ...GRIDS.map(([measures, cells]) => {
      const grid = { ...cells, markColour: cells.mark === 'fill' ? fill : ink };
      return preset('trackers', measures, { shapeType: 'grid', ...drawn, borderWidth: 3, grid });
    }),
    ...outlines.map(([shapeType, measures]) => preset('outline', measures, { shapeType, ...drawn })),
  ];
}

export function shapeName(shapeType: ShapeType): string {
  if (shapeType === 'grid') return 'Tracker';
  return shapeType === 'line' ? 'Line' : OUTLINES[shapeType][0];
}
