import type { Page } from '@junk-journal/records';
import { putUnderPage } from '@/stores/template-use';
import { useToday } from '@/stores/today';
import { TemplatePicker } from './TemplatePicker';

interface UnderlayPickerProps {
  page: Page;
  onClose: () => void;
}

export function UnderlayPicker({ page, onClose }: UnderlayPickerProps) {
  const today = useToday();
  return (
    <TemplatePicker
      title="Template under this page"
      date={page.date ?? today}
      fixedDate={page.date !== null}
      onChoose={(choice) => putUnderPage(choice) && onClose()}
      onClose={onClose}
    />
  );
}
