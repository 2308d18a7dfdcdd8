import { BottomBar } from '@/components/journal/BottomBar';
import type { StartTask } from '@/components/journal/page-task';
import { ToolButton } from '@/components/pickers/ToolButton';
import { notifyError } from '@/components/ui';
import { deletePages, duplicatePages } from '@/stores/page-actions';

interface SelectionActionsProps {
  journalId: string;
  pageIds: readonly string[];
  onTask: StartTask;
}

export function SelectionActions({ journalId, pageIds, onTask }: SelectionActionsProps) {
  const disabled = pageIds.length === 0;
  return (
    <BottomBar>
      <ToolButton
        icon="swap-horizontal"
        label="Move to"
        disabled={disabled}
        onPress={() => onTask({ kind: 'move-to', pageIds })}
      />
      <ToolButton
        icon="copy-outline"
        label="Duplicate"
        disabled={disabled}
        onPress={() => void duplicatePages(journalId, pageIds).catch(notifyError)}
      />
      <ToolButton
        icon="trash-outline"
        label="Delete"
        colour="error"
        disabled={disabled}
        onPress={() => deletePages(journalId, pageIds)}
      />
      <ToolButton
        icon="ellipsis-horizontal"
        label="More"
        disabled={disabled}
        onPress={() => onTask({ kind: 'options', pageIds })}
      />
    </BottomBar>
  );
}
