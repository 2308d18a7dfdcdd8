import { BRUSHES, type Brush } from '@junk-journal/records';
import { isPremiumBrush } from '@junk-journal/rules';
import { useEffect, useRef } from 'react';
import { SampleChoice } from '@/components/pickers/SampleChoice';
import { ToolButton } from '@/components/pickers/ToolButton';
import { openPaywall } from '@/lib/navigation';
import {
  inkOf,
  pickUpBrush,
  setBrush,
  setBrushColour,
  setEraserSize,
  setTool,
  settingsOf,
  useEditor,
} from '@/stores/editor';
import { usePremium } from '@/stores/session';
import { BRUSH_LABELS } from './brushes';
import { BrushSample } from './BrushSample';
import { EraserIcon } from './EraserIcon';
import { BRUSH_SIZES } from './ink-properties';
import { Inspector } from './Inspector';
import { colourProperty, opacityProperty, sliderProperty } from './properties';

export function DrawInspector() {
  const inHand = useEditor((editor) => editor.brush);
  const eraserSize = useEditor((editor) => editor.eraserSize);
  const isErasing = useEditor(({ tool }) => tool === 'erase');
  const ground = useEditor((editor) => editor.ground);
  const premium = usePremium();
  const isLocked = (brush: Brush) => isPremiumBrush(brush) && !premium;

  const options = BRUSHES.map((brush) => {
    const ink = inkOf({ brush: brush === inHand.brush ? inHand : settingsOf(brush), ground });
    const sample = <BrushSample {...ink} paper={ground} />;
    return { value: brush, label: BRUSH_LABELS[brush], locked: isLocked(brush), sample };
  });

  // The brush that led to the Paywall is in hand on the way back from buying.
  const wanted = useRef<Brush>(null);
  useEffect(() => {
    if (premium && wanted.current) pickUpBrush(wanted.current);
    wanted.current = null;
  }, [premium]);

  function choose(choice: Brush): void {
    wanted.current = isLocked(choice) ? choice : null;
    if (wanted.current) openPaywall('brush');
    else pickUpBrush(choice);
  }

  const brushProperties = [
    colourProperty(
      'Colour',
      {
        value: inkOf({ brush: inHand, ground }).colour,
        lead: inHand.brush === 'highlighter' ? 'Brights' : undefined,
        ground,
        onChange: setBrushColour,
      },
      `${inHand.brush} ${ground}`,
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
