import { Segments } from '@/components/ui';
import { useAppearance } from '@/stores/appearance';

const OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearancePicker() {
  const choice = useAppearance((state) => state.choice);
  return (
    <Segments
      label="Appearance"
      options={OPTIONS}
      value={choice}
      onChange={(chosen) => useAppearance.setState({ choice: chosen })}
    />
  );
}
