import { withEdits } from '@junk-journal/canvas';

import { useStore } from 'zustand';
import { useJournalFonts } from '@/lib/fonts';
import { useEditor, usePageElements } from '@/stores/editor';
import type { CanvasDisplay } from './canvas-display';
import { PageSpace } from './PageSpace';
import { TextEntry } from './TextEntry';

interface TypingLayerProps {
  display: CanvasDisplay;
}

/** The text being typed. It stays until a layer shows it again, so that it never blinks. */
export function TypingLayer({ display }: TypingLayerProps) {
  useJournalFonts();
  const draft = useEditor((editor) => editor.draft);
  const previewed = useEditor((editor) => editor.draft && editor.previewed);
  const leftOutId = useStore(display.scene.shown, (scene) => scene?.typedId);
  const leftOut = usePageElements().find(({ id }) => id === leftOutId);
  const text = draft ? withEdits([draft], previewed ?? []).find(({ id }) => id === draft.id) : leftOut;
  if (text?.kind !== 'text') return null;
  return (
    <PageSpace view={display.live.view} viewScale={1} pointerEvents="box-none">
      <TextEntry key={`${text.id} ${draft !== null}`} text={text} isOpen={draft !== null} />
    </PageSpace>
  );
}
