import type { PageElement } from '@junk-journal/records';
import { useState } from 'react';
import { ToolButton } from '@/components/pickers/ToolButton';
import { Menu, notify } from '@/components/ui';
import {
  copySelection,
  cutSelection,
  duplicateSelection,
  flipSelection,
  lockSelection,
  restackSelection,
  setSelectingSeveral,
  useEditor,
} from '@/stores/editor';

interface SelectionActionsProps {
  selected: readonly PageElement[];
}

function copy(): void {
  copySelection();
  notify('Copied. Paste it on this page or any other.');
}

export function SelectionActions({ selected }: SelectionActionsProps) {
  const selectingSeveral = useEditor((editor) => editor.selectingSeveral);
  const [isMenuOpen, setMenuOpen] = useState(false);
  const isLocked = selected.some(({ locked }) => locked);
  return (
    <>
      <ToolButton label="Duplicate" icon="duplicate-outline" onPress={() => duplicateSelection()} />
      <ToolButton
        label="Forward"
        icon="arrow-up-circle-outline"
        onPress={() => restackSelection('forward')}
      />
      <ToolButton
        label="Back"
        icon="arrow-down-circle-outline"
        onPress={() => restackSelection('backward')}
      />
      <ToolButton
        label="Flip"
        icon="swap-horizontal-outline"
        disabled={isLocked}
        onPress={() => flipSelection()}
      />
      <ToolButton
        label={isLocked ? 'Unlock' : 'Lock'}
        icon={isLocked ? 'lock-closed' : 'lock-open-outline'}
        active={isLocked}
        onPress={() => lockSelection(!isLocked)}
      />
      <ToolButton
        label="More"
        icon="ellipsis-horizontal-circle-outline"
        active={selectingSeveral}
        onPress={() => setMenuOpen(true)}
      />
      <Menu
        visible={isMenuOpen}
        title={selected.length > 1 ? `${selected.length} selected` : 'Selection'}
        items={[
          {
            label: selectingSeveral ? 'Stop selecting more' : 'Select more',
            icon: 'checkmark-circle-outline',
            onPress: () => setSelectingSeveral(!selectingSeveral),
          },
          { label: 'Copy', icon: 'copy-outline', onPress: copy },
          { label: 'Cut', icon: 'cut-outline', disabled: isLocked, onPress: cutSelection },
          { label: 'Bring to front', icon: 'arrow-up-outline', onPress: () => restackSelection('front') },
          { label: 'Send to back', icon: 'arrow-down-outline', onPress: () => restackSelection('back') },
        ]}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
