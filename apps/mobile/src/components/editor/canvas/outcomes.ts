import {
  editsBetween,
  elementAt,
  elementsWithin,
  fillingAt,
  FINGER_REACH,
  placedAt,
  type Box,
  type BoxedElement,
  type Filling,
  type Point,
  type Pose,
  type Stage,
} from '@junk-journal/canvas';
import type { PageElement } from '@junk-journal/records';
import { changing, type Edit } from '@junk-journal/rules';
import { replacePhoto } from '@/components/photos/add-photos';
import { haptics } from '@/lib/haptics';
import {
  editText,
  elementById,
  pageElements,
  perform,
  select,
  toggleSelected,
  useEditor,
  writeInDay,
} from '@/stores/editor';

// A gesture works on the page as it found it, but saves onto the page as it is now: a sync may have come between.

export function place({ members }: Pose): void {
  const moves = members.flatMap(({ id, placement }) => {
    const element = elementById(id);
    return element ? editsBetween([element], [placedAt(element, placement)]) : [];
  });
  perform(moves);
  const { selectedIds, selectingSeveral } = useEditor.getState();
  const added = members.map(({ id }) => id).filter((id) => !selectedIds.includes(id));
  if (added.length > 0) select(selectingSeveral ? [...selectedIds, ...added] : added);
}

/** The edit that gives an element a stretched one's place and size, and keeps its words and colours. */
export function stretching(element: PageElement | undefined, { x, y, payload }: BoxedElement): Edit[] {
  if (!element || element.kind === 'stroke') return [];
  const size = {
    width: payload.width,
    height: payload.height,
    ...('hugsText' in payload && { hugsText: false }),
  };
  return [changing('element', element, { x, y, payload: { ...element.payload, ...size } } as BoxedElement)];
}

function fill(filling: Filling): void {
  const { element } = filling;
  if (filling.kind === 'words') return editText(element.id);
  if (filling.kind === 'day') return writeInDay(filling.element, filling.room);
  select(element.locked ? [] : [element.id]);
  if (filling.kind === 'photo') return void replacePhoto(filling.element);
  const others = element.ticks.filter((cell) => cell !== filling.cell);
  const ticks = others.length < element.ticks.length ? others : [...others, filling.cell].sort();
  perform([changing('element', element, { ticks })]);
  haptics.tick();
}

export function tap(point: Point, { view, solidity }: Stage, extendsSelection: boolean): void {
  const { selectedIds, selectingSeveral, editingTextId } = useEditor.getState();
  const elements = pageElements();
  const under = (candidates: readonly PageElement[]) =>
    elementAt(candidates, point, FINGER_REACH / view.scale, solidity);

  if (selectingSeveral || extendsSelection) {
    const found = under(elements.filter(({ locked }) => !locked));
    return found ? toggleSelected(found.id) : select([]);
  }
  const found = under(elements.filter((element) => !element.locked || fillingAt(element, point)));
  const filling = found && fillingAt(found, point);
  if (filling) return fill(filling);
  if (!found) {
    // A tap on a template's locked parts is more often meant to put something down than to pick them.
    const locked = selectedIds.length === 0 ? under(elements) : undefined;
    return select(locked ? [locked.id] : []);
  }
  const isOnlySelected = selectedIds.length === 1 && selectedIds[0] === found.id && !editingTextId;
  if (found.kind === 'text' && isOnlySelected) editText(found.id);
  else select([found.id]);
}

export function selectWithin(box: Box, extendsSelection: boolean): void {
  const { selectedIds, selectingSeveral } = useEditor.getState();
  const kept = selectingSeveral || extendsSelection ? selectedIds : [];
  select([...new Set([...kept, ...elementsWithin(pageElements(), box).map(({ id }) => id)])]);
}
