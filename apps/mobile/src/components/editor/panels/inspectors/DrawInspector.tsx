import { BRUSHES, type Brush } from '@junk-journal/records';
import { DEFAULT_PAPER, isPremiumBrush } from '@junk-journal/rules';
import { SampleChoice } from '@/components/pickers/SampleChoice';
import { ToolButton } from '@/components/pickers/ToolButton';
import { openPaywall } from '@/lib/navigation';
import { setBrush, setEraserSize, setTool, useEditor, useEditorPage } from '@/stores/editor';
import { usePremium } from '@/stores/session';
import { BRUSH_LABELS, pickUpBrush, settingsOf } from './brushes';
import { BrushSample } from './BrushSample';
import { EraserIcon } from './EraserIcon';
import { BRUSH_SIZES } from './ink-properties';
import { Inspector } from './Inspector';
import { colourProperty, opacityProperty, sliderProperty } from './properties';

export function DrawInspector() {
  const inHand = useEditor((editor) => editor.brush);
  const eraserSize = useEditor((editor) => editor.eraserSize);
  const isErasing = useEditor(({ tool }) => tool === 'erase');
  const paper = (useEditorPage()?.background ?? DEFAULT_PAPER).colour;
  const premium = usePremium();
  const isLocked = (brush: Brush) => isPremiumBrush(brush) && !premium;

  const options = BRUSHES.map((brush) => {
    const { colour, size } = brush === inHand.brush ? inHand : settingsOf(brush);
    const sample = <BrushSample brush={brush} colour={colour} size={size} paper={paper} />;
    return { value: brush, label: BRUSH_LABELS[brush], locked: isLocked(brush), sample };
  });

  function choose(choice: Brush): void {
    if (isLocked(choice)) openPaywall('brush');
    else pickUpBrush(choice);
  }

  const brushProperties = [
    colourProperty(
      'Colour',
      {
        value: inHand.colour,
        lead: inHand.brush === 'highlighter' ? 'Brights' : 'Inks',
        onChange: (colour) => setBrush({ colour }),
      },
      inHand.brush,
    ),
    sliderProperty('Size', 'resize-outline', {
      value: inHand.size,
      ...BRUSH_SIZES,
      onChange: (size) => setBrush({ size }),
    }),
    opacityProperty(inHand.opacity, { onChange: (opacity) => setBrush({ opacity }) }),
  ];
  const eraserWidth = sliderProperty('Size', 'resize-outline', {
    value: eraserSize,
    min: 8,
    max: 160,
    onChange: setEraserSize,
  });

  return (
    <Inspector
      key={String(isErasing)}
      label="Drawing"
      opened={isErasing ? 'Size' : 'Colour'}
      pinned={
        <ToolButton
          role="radio"
          aria-checked={isErasing}
          active={isErasing}
          label="Eraser"
          icon={<EraserIcon />}
          onPress={() => setTool('erase')}
        />
      }
      properties={isErasing ? [eraserWidth] : brushProperties}
      base={
        <SampleChoice
          label="Brush"
          options={options}
          value={isErasing ? undefined : inHand.brush}
          onChange={choose}
        />
      }
    />
  );
}
