import { boxCentre, frameAround, motionAbout, movedElements, type Point } from '@junk-journal/canvas';
import type { ElementContent, PageElement } from '@junk-journal/records';
import {
  adding,
  byStacking,
  copyElement,
  freshElement,
  isPremiumBrush,
  Z_STEP,
  zAbove,
  type Edit,
} from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { readNote, writeNote } from './account';
import { commitStep, showHistory, travel } from './editor-history';
import {
  DEFAULT_BRUSH,
  pageElements,
  UNTOUCHED,
  useEditor,
  type BrushSettings,
  type EditorTool,
} from './editor-state';
import { absorbIntoDraft, finishText } from './editor-text';
import { isPremium } from './session';

const BRUSH_NOTE = 'brush';
/** How far apart things land when they are added together, so that each can be seen. */
const FAN_STEP = 48;
const FAN_LENGTH = 9;

export function openEditor(pageId: string): void {
  finishText();
  const brush = readNote<BrushSettings>(BRUSH_NOTE) ?? DEFAULT_BRUSH;
  const isLocked = isPremiumBrush(brush.brush) && !isPremium();
  useEditor.setState({ ...UNTOUCHED, pageId, brush: isLocked ? DEFAULT_BRUSH : brush });
  showHistory();
}

export function closeEditor(pageId: string): void {
  const editor = useEditor.getState();
  if (editor.pageId !== pageId) return;
  finishText();
  if (editor.brush !== (readNote(BRUSH_NOTE) ?? DEFAULT_BRUSH)) writeNote(BRUSH_NOTE, editor.brush);
  useEditor.setState({ ...UNTOUCHED, pageId: '' });
}

/** Saves edits as one step of undo, and ends any preview. False, with a message, if the page has no room. */
export function perform(edits: readonly Edit[]): boolean {
  const isAbsorbed = absorbIntoDraft(edits);
  if (!isAbsorbed && edits.length > 0) finishText();
  const isDone = isAbsorbed || commitStep(edits);
  preview(null);
  return isDone;
}

/** Shows edits without saving them, as a slider does until it is let go. */
export function preview(previewed: readonly Edit[] | null): void {
  if (previewed !== useEditor.getState().previewed) useEditor.setState({ previewed });
}

export function undo(): Promise<void> {
  const wasBlank = useEditor.getState().draft?.payload.text === '' && !isDraftSaved();
  finishText();
  return wasBlank ? Promise.resolve() : travel('undo');
}

const isDraftSaved = () => pageElements().some(({ id }) => id === useEditor.getState().editingTextId);

export function redo(): Promise<void> {
  finishText();
  return travel('redo');
}

export function select(selectedIds: readonly string[]): void {
  finishText();
  useEditor.setState(
    selectedIds.length ? { selectedIds, tool: 'select' } : { selectedIds, selectingSeveral: false },
  );
}

export function toggleSelected(id: string): void {
  const { selectedIds } = useEditor.getState();
  select(selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id]);
}

export const setSelectingSeveral = (selectingSeveral: boolean): void =>
  useEditor.setState({ selectingSeveral });

export function setTool(tool: EditorTool): void {
  if (tool !== 'select') select([]);
  useEditor.setState({ tool });
}

export const setEraserSize = (eraserSize: number): void => useEditor.setState({ eraserSize });

/** Adds copies on top, shifted, and selects them. */
export function insertCopies(sources: readonly PageElement[], shift: Point): boolean {
  finishText();
  const { pageId } = useEditor.getState();
  const z = zAbove(pageElements());
  const copies = [...sources]
    .sort(byStacking)
    .map((source, at) => ({ ...copyElement(source, newId(), pageId), z: z + at * Z_STEP, locked: false }));
  const placed = movedElements(copies, { ...motionAbout(shift), shift });
  const isDone = perform(placed.map((element) => adding('element', element)));
  if (isDone) select(placed.map(({ id }) => id));
  return isDone;
}

/** Adds copies in their layout, around the middle of the view. */
export function insertElements(elements: readonly PageElement[]): boolean {
  const viewCentre = boxCentre(useEditor.getState().inView);
  const frame = frameAround(elements);
  return insertCopies(elements, { x: viewCentre.x - frame.x, y: viewCentre.y - frame.y });
}

/** Adds new elements in the middle of the view, on top and selected. Several fan out. */
export function insertContent(contents: readonly ElementContent[]): boolean {
  const { pageId } = useEditor.getState();
  return insertElements(
    contents.map((content, z) => {
      const [x, y] = [(z % FAN_LENGTH) * FAN_STEP, (z % FAN_LENGTH) * FAN_STEP * 1.5];
      return freshElement(content, { id: newId(), pageId, x, y, z });
    }),
  );
}
