import type { Page } from '@junk-journal/records';
import { useState } from 'react';
import { ExportSheet } from '@/components/export/ExportSheet';
import { Menu, type MenuItem } from '@/components/ui';
import { paste, selectAll, setSelectingSeveral, setTool, useEditor } from '@/stores/editor';

interface PageMenuProps {
  visible: boolean;
  page: Page;
  title: string;
  /** Previous and next page, where the header has no room for them. */
  turns: readonly MenuItem[];
  onClose: () => void;
}

function selectSeveral(): void {
  setTool('select');
  setSelectingSeveral(true);
}

export function PageMenu({ page, turns, ...menu }: PageMenuProps) {
  const canPaste = useEditor((editor) => editor.canPaste);
  const [sheet, setSheet] = useState<'export'>();
  const isBlank = page.elementCount === 0;
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <Menu
        {...menu}
        items={[
          { label: 'Export', icon: 'share-outline', onPress: () => setSheet('export') },
          { label: 'Paste', icon: 'clipboard-outline', disabled: !canPaste, onPress: paste },
          {
            label: 'Select several',
            icon: 'checkmark-circle-outline',
            disabled: isBlank,
            onPress: selectSeveral,
          },
          { label: 'Select all', icon: 'checkmark-done-outline', disabled: isBlank, onPress: selectAll },
          ...turns,
        ]}
      />
      <ExportSheet pages={[page]} visible={sheet === 'export'} onClose={closeSheet} />
    </>
  );
}
