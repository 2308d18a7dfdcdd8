import { NO_HISTORY, travelled, withStep, type Direction, type History } from '@junk-journal/canvas';
import { LIMITS } from '@junk-journal/records';
import type { Edit } from '@junk-journal/rules';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { notify, notifyError } from '@/components/ui/notify';
import { deviceStore } from './account';
import { pageElements, useEditor } from './editor-state';

type Step = readonly Edit[];

const PAGES_REMEMBERED = 20;

const histories = new LRUCache<string, History<Step>>({ max: PAGES_REMEMBERED });
const inTurn = pLimit(1);

const historyOf = (pageId: string) => histories.get(pageId) ?? NO_HISTORY;

export function showHistory(): void {
  const { pageId, draft } = useEditor.getState();
  const { undo, redo } = historyOf(pageId);
  useEditor.setState({ canUndo: undo.length > 0 || draft !== null, canRedo: redo.length > 0 });
}

/** Makes something that is already saved the next step to undo. */
export function recordStep(pageId: string, step: Step): void {
  histories.set(pageId, withStep(historyOf(pageId), step));
  showHistory();
}

/** False, with a message, if the open page cannot take so many more elements. */
export function hasRoomFor(count: number): boolean {
  const room = LIMITS.elementsPerPage - pageElements().length;
  if (count <= Math.max(0, room)) return true;
  const limit = `A page holds up to ${LIMITS.elementsPerPage} elements`;
  notify(
    room > 0
      ? `${limit}, and this one has room for ${room} more, not ${count}.`
      : `${limit}, and this one is full. Remove something, or carry on with a new page.`,
  );
  return false;
}

export function commitStep(edits: Step): boolean {
  const { pageId } = useEditor.getState();
  const growth = edits.reduce(
    (sum, { entity, before, after }) => sum + (entity === 'element' ? Number(!before) - Number(!after) : 0),
    0,
  );
  if (!pageId || !hasRoomFor(growth)) return false;
  if (edits.length === 0) return true;
  void deviceStore().commit(edits);
  recordStep(pageId, edits);
  return true;
}

export function travel(direction: Direction): Promise<void> {
  const { pageId } = useEditor.getState();
  return inTurn(async () => {
    const step = historyOf(pageId)[direction].at(-1);
    if (!step) return;
    const inverse = await deviceStore().undo(step);
    if (inverse.length === 0) notify('That has since been changed on another device, so it stays.');
    histories.set(pageId, travelled(historyOf(pageId), direction, step, inverse.length ? inverse : null));
    const present = new Set(pageElements().map(({ id }) => id));
    const { selectedIds } = useEditor.getState();
    if (!selectedIds.every((id) => present.has(id)))
      useEditor.setState({ selectedIds: selectedIds.filter((id) => present.has(id)) });
    showHistory();
  }).catch(notifyError);
}
