import type { Page } from '@junk-journal/records';
import { useState } from 'react';
import { ExportSheet } from '@/components/export/ExportSheet';
import { SaveTemplateSheet } from '@/components/templates/SaveTemplateSheet';
import { UnderlayPicker } from '@/components/templates/UnderlayPicker';
import { Menu, type MenuItem } from '@/components/ui';
import { finishText, paste, selectAll, setSelectingSeveral, setTool, useEditor } from '@/stores/editor';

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
  const [sheet, setSheet] = useState<'export' | 'underlay' | 'save'>();
  const isBlank = page.elementCount === 0;
  const closeSheet = () => setSheet(undefined);
  function saveAsTemplate() {
    finishText();
    setSheet('save');
  }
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
          {
            label: 'Put a template under this page',
            icon: 'reader-outline',
            onPress: () => setSheet('underlay'),
          },
          { label: 'Save as template', icon: 'bookmark-outline', onPress: saveAsTemplate },
          ...turns,
        ]}
      />
      <ExportSheet pages={[page]} visible={sheet === 'export'} onClose={closeSheet} />
      {sheet === 'underlay' && <UnderlayPicker page={page} onClose={closeSheet} />}
      {sheet === 'save' && <SaveTemplateSheet page={page} onClose={closeSheet} />}
    </>
  );
}
