import { paste, setSelectingSeveral, useEditor, useEditorPage } from '@/stores/editor';
import { TrayHint } from '../TrayHint';

/** What the tray says while nothing is selected. */
export function IdleHint() {
  const isBlank = useEditorPage()?.elementCount === 0;
  const canPaste = useEditor((editor) => editor.canPaste);
  const selectingSeveral = useEditor((editor) => editor.selectingSeveral);
  if (selectingSeveral) {
    return (
      <TrayHint
        message="Tap each thing that you want."
        action={{ label: 'Cancel', onPress: () => setSelectingSeveral(false) }}
      />
    );
  }
  return (
    <TrayHint
      message={
        isBlank ? 'Start with a photo, some words or a sticker.' : 'Tap anything on the page to change it.'
      }
      action={canPaste ? { label: 'Paste', onPress: paste } : undefined}
    />
  );
}
