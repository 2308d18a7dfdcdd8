import { freeSpotForText, resizedText, type DayRoom } from '@junk-journal/canvas';
import type { ElementOf, PageElement, TextPayload } from '@junk-journal/records';
import { adding, changing, freshElement, removing, zAbove, type Edit } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import { legibleOn } from '@/components/pickers/legible';
import { reportError } from '@/lib/crash-reports';
import { newId } from '@/lib/ids';
import { measureText } from '@/lib/painter';
import { deviceStore, readNote, writeNote } from './account';
import { hasRoomFor, recordStep, showHistory } from './editor-history';
import { pageElements, useEditor } from './editor-state';

type TextElement = ElementOf<'text'>;
type TextStyle = Pick<TextPayload, 'font' | 'size' | 'colour' | 'align' | 'backing'>;

interface Typing {
  /** The element before the typing began; null for a new text. */
  original: TextElement | null;
  /** What this device last saved, so that a version that arrives meanwhile is not silently replaced. */
  saved: TextElement | null;
  /** Its style comes from its place, and is no choice of the user's to remember. */
  isFitted?: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

const SAVE_WITHIN_MS = 700;
const STYLE_NOTE = 'text-style';
const FIRST_STYLE: TextStyle = { font: 'caveat', size: 64, colour: '#2f2a26', align: 'left', backing: null };

let typing: Typing | null = null;

const storedText = ({ id, pageId }: TextElement) =>
  deviceStore()
    .snapshot.elements.get(pageId)
    ?.find((element): element is TextElement => element.id === id);

const isBlank = ({ payload }: TextElement) => !payload.text.trim() && !payload.prompt;

function editBetween(before: TextElement | null, after: TextElement | null): Edit[] {
  if (!before) return after ? [adding('element', after)] : [];
  if (!after) return [removing('element', before)];
  return dequal(before, { ...after, writeId: before.writeId }) ? [] : [changing('element', before, after)];
}

function save(session: Typing, text: TextElement): void {
  void deviceStore().commit(editBetween(session.saved, text));
  const { writeId, seeded } = storedText(text) ?? text;
  session.saved = { ...text, writeId, seeded };
}

/** Saves the text being typed, which stays open. */
export function saveTyping(): void {
  const { draft } = useEditor.getState();
  if (!typing || !draft) return;
  clearTimeout(typing.timer);
  typing.timer = undefined;
  if (isBlank(draft)) return;
  const { writeId, seeded } = typing.saved ?? draft;
  const text = { ...draft, writeId, seeded };
  if (!dequal(text, typing.saved)) save(typing, text);
}

async function fitted(text: TextElement, isNew: boolean): Promise<TextElement> {
  const { width, height } = await measureText(text.payload);
  // The room that a template leaves for an answer stays, so that all of it can still be tapped.
  const least = text.payload.prompt && !text.payload.hugsText ? text.payload.height : 0;
  return resizedText(text, { width, height: Math.max(height, least) }, isNew);
}

function showDraft(draft: TextElement): void {
  const session = typing;
  if (!session) return;
  const show = (shown: TextElement) => {
    useEditor.setState({ draft: shown });
    session.timer ??= setTimeout(saveTyping, SAVE_WITHIN_MS);
  };
  show(draft);
  fitted(draft, !session.original)
    .then((sized) => useEditor.getState().draft === draft && show(sized))
    .catch(reportError);
}

/** A font for another script can arrive after the typing has ended, and with it the text's true size. */
async function refit(session: Typing, text: TextElement, step: Edit[]): Promise<void> {
  const sized = await fitted(text, !session.original);
  if (sized === text || !dequal(storedText(text), text)) return;
  save(session, sized);
  step.splice(0, 1, ...editBetween(session.original, session.saved));
}

/** The next new text starts in this style. */
export function rememberTextStyle({ font, size, colour, align, backing }: TextStyle): void {
  writeNote(STYLE_NOTE, { font, size, colour, align, backing } satisfies TextStyle);
}

/** Ends the typing as one step of undo. A text left blank is removed, unless it has a prompt to show. */
export function finishText(): void {
  const { draft } = useEditor.getState();
  const session = typing;
  if (!session || !draft) return;
  saveTyping();
  typing = null;
  const kept = isBlank(draft) ? null : session.saved;
  if (!kept) void deviceStore().commit(editBetween(session.saved, null));
  const step = editBetween(session.original, kept);
  if (step.length > 0) recordStep(draft.pageId, step);
  if (kept && step.length > 0) refit(session, kept, step).catch(reportError);
  if (kept && !session.original && !session.isFitted) rememberTextStyle(kept.payload);
  useEditor.setState({
    draft: null,
    editingTextId: null,
    selectedIds: kept && !kept.locked ? [kept.id] : [],
  });
  showHistory();
}

function beginTyping(draft: TextElement, original: TextElement | null, isFitted = false): void {
  typing = { original, saved: original, isFitted };
  useEditor.setState({ draft, editingTextId: draft.id, selectedIds: [draft.id], tool: 'select' });
  showHistory();
}

/** Opens a new text for typing, in the style of the last one. It is saved once it has words. */
export function startText(payload: Partial<TextPayload> = {}): void {
  finishText();
  const { pageId, inView, ground } = useEditor.getState();
  if (!pageId || !hasRoomFor(1)) return;
  const style = { ...FIRST_STYLE, ...readNote<TextStyle>(STYLE_NOTE), ...payload };
  style.colour = payload.colour ?? legibleOn(style.backing ?? ground, style.colour);
  const blank = { text: '', hugsText: true, width: style.size, height: style.size * 1.3, ...style };
  const spot = freeSpotForText(pageElements(), inView, blank.height);
  const draft = freshElement(
    { kind: 'text', payload: blank },
    { id: newId(), pageId, z: zAbove(pageElements()), ...spot },
  );
  beginTyping(draft, null);
  showDraft(draft);
}

export function editText(id: string): void {
  finishText();
  const element = pageElements().find((other) => other.id === id);
  if (element?.kind === 'text') beginTyping(element, element);
}

/** Opens the text in a calendar's day, or a new one under the day's number. */
export function writeInDay(calendar: ElementOf<'shape'>, { x, y, width, height, holds }: DayRoom): void {
  finishText();
  const written = pageElements().find((other) => other.kind === 'text' && !other.locked && holds(other));
  if (written) return editText(written.id);
  const label = calendar.payload.grid?.labelStyle;
  if (!label || !hasRoomFor(1)) return;
  const style = { ...FIRST_STYLE, font: 'patrick-hand', size: label.size, colour: label.colour } as const;
  const { pageId, scale, rotation } = calendar;
  const draft = freshElement(
    { kind: 'text', payload: { ...style, text: '', hugsText: false, width, height } },
    { id: newId(), pageId, z: zAbove(pageElements()), x, y, scale, rotation },
  );
  beginTyping(draft, null, true);
}

export function typeText(text: string): void {
  const { draft } = useEditor.getState();
  if (!draft) return;
  // Words that the user has rewritten no longer follow the date.
  const { dateField: _, ...payload } = draft.payload;
  showDraft({ ...draft, payload: { ...payload, text } });
}

/** Takes a change of the text being typed into the typing's own step. False if the edits are about anything else. */
export function absorbIntoDraft(edits: readonly Edit[]): boolean {
  const { draft } = useEditor.getState();
  const [edit] = edits;
  const after: PageElement | null = edit?.entity === 'element' ? edit.after : null;
  if (!draft || edits.length > 1 || after?.id !== draft.id || after.kind !== 'text') return false;
  const isRewritten = edit?.entity === 'element' && !dequal(textOf(edit.before), after.payload.text);
  showDraft(isRewritten ? after : { ...after, payload: { ...after.payload, text: draft.payload.text } });
  return true;
}

const textOf = (element: PageElement | null) => (element?.kind === 'text' ? element.payload.text : null);

/** The edit that restyles a text, with its box measured afresh: hand it to `perform` or `preview`. */
export async function restyling(text: TextElement, fields: Partial<TextPayload>): Promise<Edit> {
  return changing('element', text, await fitted({ ...text, payload: { ...text.payload, ...fields } }, false));
}
