import type { Page } from '@junk-journal/records';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useElements, useJournals } from '@/stores/account';
import { closeEditor, finishText, openEditor, showClipboard, useEditor } from '@/stores/editor';
import { useGround } from './use-ground';

/** Makes a page the editor's for as long as the caller is mounted. */
export function useOpenPage(pageId: string): { page: Page | undefined; isInBin: boolean } {
  const page = useJournals(({ tables }) => tables.page.get(pageId));
  const isInBin = useJournals(({ tables }) =>
    Boolean(page?.deletedAt ?? tables.journal.get(page?.journalId ?? '')?.deletedAt),
  );
  const isFocused = useIsFocused();
  const isOpen = useEditor((editor) => editor.pageId === pageId);
  useElements(pageId);
  useGround(page, isOpen);

  // Another editor can open above this one, as from a reminder, and takes the store while it is there.
  useLayoutEffect(() => {
    if (!isFocused) return;
    if (!isOpen) openEditor(pageId);
    showClipboard();
    return finishText;
  }, [pageId, isFocused, isOpen]);
  useLayoutEffect(() => () => closeEditor(pageId), [pageId]);
  // Words being typed when another device deletes the page are saved, which brings the page back.
  useLayoutEffect(() => (isInBin ? finishText() : undefined), [isInBin]);

  return { page, isInBin };
}
