import { PAPER_TYPES, type Background } from '@junk-journal/records';
import { PaperSample } from './PaperSample';
import { SampleChoice } from './SampleChoice';

interface PaperTypesProps {
  value: Background;
  onChange: (paper: Background) => void;
}

const LABELS: Record<Background['type'], string> = {
  solid: 'Solid',
  dots: 'Dots',
  grid: 'Grid',
  ruled: 'Ruled',
};

export function PaperTypes({ value, onChange }: PaperTypesProps) {
  return (
    <SampleChoice
      label="Paper"
      options={PAPER_TYPES.map((type) => ({
        value: type,
        label: LABELS[type],
        sample: <PaperSample paper={{ ...value, type }} />,
      }))}
      value={value.type}
      onChange={(type) => onChange({ ...value, type })}
    />
  );
}
