import { PaperPicker } from '@/components/pickers/PaperPicker';
import type { SourceOptionsProps } from './page-source';

export function PaperOptions({ choices, onChange }: SourceOptionsProps) {
  return <PaperPicker value={choices.paper} onChange={(paper) => onChange({ paper })} />;
}
