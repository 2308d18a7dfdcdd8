import { backgroundSchema, type Background } from '@junk-journal/records';
import { ColourPicker } from './ColourPicker';
import { PreviewSlider } from './PreviewSlider';
import { repapered } from './repapered';

export interface PaperChoice {
  value: Background;
  onChange: (paper: Background) => void;
  /** While a slider or the spectrum moves. */
  onPreview?: (paper: Background) => void;
}

interface PaperFieldProps extends PaperChoice {
  field: keyof typeof PAPER_FIELD_LABELS;
}

export const PAPER_FIELD_LABELS = {
  colour: 'Paper colour',
  spacing: 'Spacing',
  lineColour: 'Line colour',
} as const;

const { minValue, maxValue } = backgroundSchema.shape.spacing;

export function PaperField({ field, value, onChange, onPreview }: PaperFieldProps) {
  const control = {
    label: PAPER_FIELD_LABELS[field],
    onChange: (next: string | number) => onChange(repapered(value, { [field]: next })),
    onPreview: (next: string | number) => onPreview?.(repapered(value, { [field]: next })),
  };
  if (field !== 'spacing') return <ColourPicker {...control} lead="Papers" value={value[field]} />;
  return (
    <PreviewSlider {...control} value={value.spacing} min={minValue ?? 1} max={maxValue ?? value.spacing} />
  );
}
