import type { Page } from '@junk-journal/records';
import { Sheet } from '@/components/ui';
import { ExportForm } from './ExportForm';

interface ExportSheetProps {
  /** One page, or the left and right pages of a spread. */
  pages: readonly Page[];
  visible: boolean;
  onClose: () => void;
}

export function ExportSheet({ pages, visible, onClose }: ExportSheetProps) {
  return (
    <Sheet title="Export" visible={visible && pages.length > 0} onClose={onClose}>
      <ExportForm pages={pages} onDone={onClose} />
    </Sheet>
  );
}
