import { Labelled } from './Labelled';

interface SearchBoxProps {
  value: string;
  onChange: (words: string) => void;
}

export function SearchBox({ value, onChange }: SearchBoxProps) {
  return (
    <Labelled label="Search">
      <input
        type="search"
        value={value}
        maxLength={100}
        className="control"
        onChange={({ target }) => onChange(target.value)}
      />
    </Labelled>
  );
}
