import {
  editsBetween,
  frameAround,
  mirrored,
  motionAbout,
  movedElements,
  restack,
  stackAt,
  type Motion,
  type Restacking,
} from '@junk-journal/canvas';
import type { PageElement } from '@junk-journal/records';
import { removing, type Edit } from '@junk-journal/rules';
import { notify } from '@/components/ui/notify';
import { accountId } from './account';
import { insertCopies, perform, select } from './editor-actions';
import { pageElements, selectedElements, useEditor } from './editor-state';
import { finishText } from './editor-text';

// Each operation acts on the selection, or on the ids that it is given.

type Ids = readonly string[];

const COPY_OFFSET = 36;

let clipboard: { owner: string; elements: readonly PageElement[] } | undefined;

function chosen(ids?: Ids): PageElement[] {
  finishText();
  return ids ? pageElements().filter(({ id }) => ids.includes(id)) : selectedElements();
}

function unlocked(ids?: Ids): PageElement[] {
  const elements = chosen(ids);
  const free = elements.filter(({ locked }) => !locked);
  if (free.length === 0 && elements.length > 0) notify('That is locked. Unlock it to change it.');
  return free;
}

const setting = (
  elements: readonly PageElement[],
  fields: Partial<Pick<PageElement, 'opacity' | 'locked'>>,
) =>
  editsBetween(
    elements,
    elements.map((element) => ({ ...element, ...fields })),
  );

function move(motion: Partial<Motion>, ids?: Ids): void {
  const elements = unlocked(ids);
  perform(
    editsBetween(elements, movedElements(elements, { ...motionAbout(frameAround(elements)), ...motion })),
  );
}

export const nudgeSelection = (x: number, y: number, ids?: Ids): void => move({ shift: { x, y } }, ids);
export const scaleSelection = (factor: number, ids?: Ids): void => move({ scale: factor }, ids);
export const rotateSelection = (degrees: number, ids?: Ids): void => move({ turn: degrees }, ids);

export function flipSelection(ids?: Ids): void {
  const elements = unlocked(ids);
  perform(editsBetween(elements, mirrored(elements)));
}

export function duplicateSelection(ids?: Ids): void {
  const elements = chosen(ids);
  if (elements.length > 0) insertCopies(elements, { x: COPY_OFFSET, y: COPY_OFFSET });
}

export function deleteSelection(ids?: Ids): void {
  const elements = unlocked(ids);
  perform(elements.map((element) => removing('element', element)));
  select(useEditor.getState().selectedIds.filter((id) => !elements.some((element) => element.id === id)));
}

export function restackSelection(way: Restacking, ids?: Ids): void {
  const chosenIds = chosen(ids).map(({ id }) => id);
  perform(restack(pageElements(), chosenIds, way));
}

/** Puts an element at a place in the stack, counted from 0 at the bottom. */
export function stackElementAt(id: string, place: number): void {
  finishText();
  perform(stackAt(pageElements(), [id], place));
}

/** For a slider to `preview`, then `perform`. */
export const opacityEdits = (opacity: number): Edit[] => setting(selectedElements(), { opacity });

export const lockSelection = (locked: boolean, ids?: Ids): void =>
  void perform(setting(chosen(ids), { locked }));

export const selectAll = (): void => select(pageElements().flatMap(({ id, locked }) => (locked ? [] : id)));

export function copySelection(ids?: Ids): void {
  const elements = chosen(ids);
  if (elements.length === 0) return;
  clipboard = { owner: accountId(), elements };
  showClipboard();
}

export function cutSelection(): void {
  copySelection();
  deleteSelection();
}

/** What one account has copied is never offered to the next. */
export function showClipboard(): void {
  if (clipboard?.owner !== accountId()) clipboard = undefined;
  useEditor.setState({ canPaste: clipboard !== undefined });
}

/** Pastes where the elements were copied from, stepping aside from any copy that already lies there. */
export function paste(): void {
  const first = clipboard?.elements[0];
  if (!clipboard || !first) return;
  const isTaken = (offset: number) =>
    pageElements().some(({ x, y }) => Math.hypot(x - first.x - offset, y - first.y - offset) < 1);
  let offset = 0;
  while (isTaken(offset)) offset += COPY_OFFSET;
  insertCopies(clipboard.elements, { x: offset, y: offset });
}
