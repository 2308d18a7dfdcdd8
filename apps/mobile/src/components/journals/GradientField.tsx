import { useState } from 'react';
import { ColourPicker } from '@/components/pickers/ColourPicker';
import { Segments, Slider, type Option } from '@/components/ui';
import type { JournalFormValues } from './journal-form';

type CoverGradient = JournalFormValues['coverGradient'];

interface GradientFieldProps {
  value: CoverGradient;
  onChange: (gradient: CoverGradient) => void;
}

const STOPS: Option<0 | 1>[] = [
  { value: 0, label: 'First colour' },
  { value: 1, label: 'Second colour' },
];

export function GradientField({ value: { stops, angle }, onChange }: GradientFieldProps) {
  const [stop, setStop] = useState<0 | 1>(0);
  return (
    <>
      <Slider
        label="Angle"
        value={angle}
        min={0}
        max={360}
        step={5}
        reading={`${angle}°`}
        onChange={(next) => onChange({ stops, angle: Math.round(next) })}
      />
      <Segments asTabs label="Gradient colours" options={STOPS} value={stop} onChange={setStop} />
      <ColourPicker
        key={stop}
        lead="Vintage"
        value={stops[stop]}
        onChange={(colour) =>
          onChange({ angle, stops: stop === 0 ? [colour, stops[1]] : [stops[0], colour] })
        }
      />
    </>
  );
}
