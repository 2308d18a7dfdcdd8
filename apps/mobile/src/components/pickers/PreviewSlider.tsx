import { useState } from 'react';
import { Slider } from '@/components/ui';

interface PreviewSliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Follows the number, as in "40%". */
  unit?: string;
  onPreview?: (value: number) => void;
  onChange: (value: number) => void;
}

/** A slider of whole numbers that previews while it moves, and makes one change when it is let go. */
export function PreviewSlider({ value, unit = '', onPreview, onChange, ...range }: PreviewSliderProps) {
  const [held, setHeld] = useState<number>();
  const shown = held ?? Math.round(value);
  return (
    <Slider
      {...range}
      value={shown}
      reading={`${shown}${unit}`}
      onChange={(next) => {
        setHeld(next);
        onPreview?.(next);
      }}
      onSettle={(next) => {
        setHeld(undefined);
        onChange(next);
      }}
    />
  );
}
