import type { OwnTemplate } from '@junk-journal/records';
import { useState } from 'react';
import { IconButton, Menu, notifyError } from '@/components/ui';
import { deleteTemplate, duplicateTemplate } from '@/stores/own-templates';
import { RenameDialog } from './RenameDialog';

interface OwnTemplateMenuProps {
  template: OwnTemplate;
  /** Goes back to the list, where the result can be seen. */
  onLeave: () => void;
}

export function OwnTemplateMenu({ template, onLeave }: OwnTemplateMenuProps) {
  const [shown, setShown] = useState<'menu' | 'rename'>();
  const close = () => setShown(undefined);
  const leavingAfter = (action: (template: OwnTemplate) => unknown) => () =>
    void Promise.resolve(action(template)).then(onLeave, notifyError);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Template options" onPress={() => setShown('menu')} />
      <Menu
        visible={shown === 'menu'}
        title={template.title}
        onClose={close}
        items={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setShown('rename') },
          { label: 'Duplicate', icon: 'copy-outline', onPress: leavingAfter(duplicateTemplate) },
          {
            label: 'Delete',
            icon: 'trash-outline',
            destructive: true,
            onPress: leavingAfter(deleteTemplate),
          },
        ]}
      />
      {shown === 'rename' && <RenameDialog template={template} onClose={close} />}
    </>
  );
}
