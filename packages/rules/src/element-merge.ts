import { PAGE_SIZE, type PageElement, type PendingChange } from '@junk-journal/records';
import { dequal } from 'dequal/lite';
import { applyToElement } from './apply-change';
import { derivedId } from './ids';
import {
  contestFields,
  hasUnseenWork,
  isWork,
  outranks,
  predatesAddition,
  restores,
  THE_MERGE,
  withAddition,
  withoutRemoval,
  withRemoval,
  withStamp,
  withWork,
  type Provenance,
} from './provenance';

/** An element as the server keeps it. Once purged, it has no record. */
export interface Slot {
  id: string;
  record: PageElement | null;
  provenance: Provenance;
}

type LiveSlot = Slot & { record: PageElement };

export const isLiveSlot = (slot: Slot): slot is LiveSlot => slot.record !== null && !slot.provenance.removal;

function substanceOf(element: PageElement): unknown {
  if (element.seeded || element.kind === 'shape') return undefined;
  if (element.kind === 'text') return element.payload.text.trim();
  return element.kind === 'stroke'
    ? element.payload.points
    : (element.payload.imageKey ?? element.payload.assetId);
}

/** Whether `loser` has words, ink or a picture that `winner` lacks. A colour or a crop just loses. */
export function isWorthKeeping(loser: PageElement, winner: PageElement): boolean {
  const substance = substanceOf(loser);
  return Boolean(substance) && !dequal(substance, substanceOf(winner));
}

const COPY_GAP = 40;

/** Ink stays where it was written. Anything else steps aside, so that both can be seen. */
function setAside(loser: PageElement): PageElement {
  if (loser.kind === 'stroke') return loser;
  const step = COPY_GAP + (loser.kind === 'text' ? loser.payload.height * loser.scale : COPY_GAP);
  const y = loser.y + step < PAGE_SIZE.height ? loser.y + step : loser.y - step;
  return { ...loser, y: Math.min(Math.max(y, 0), PAGE_SIZE.height) };
}

interface Merge {
  slot: Slot;
  copies: LiveSlot[];
  change: PendingChange;
  seq: number;
}

function worked({ change, seq }: Merge, provenance: Provenance): Provenance {
  return isWork(change) ? withWork(provenance, change.device, seq) : provenance;
}

/** The slot, out of the bin and showing `record`. */
function filled(merge: Merge, record: PageElement): Slot {
  const { slot, change } = merge;
  const provenance = withStamp(withoutRemoval(slot.provenance), 'payload', change);
  return { id: slot.id, record, provenance: worked(merge, provenance) };
}

/** `main` and a copy that holds `loser`: the given one, else a new one. No device has seen the two side by side. */
function withCopy({ copies, change, seq }: Merge, main: Slot, loser: PageElement, copy?: LiveSlot): Slot[] {
  const id = copy?.id ?? derivedId('copy', change.id);
  const { kind, payload, writeId, seeded } = loser;
  const place = copy && kind !== 'stroke' ? copy.record : setAside(loser);
  const record = { ...place, id, kind, payload, writeId, seeded } as PageElement;
  const copyIds = [...new Set([...copies.map((each) => each.id), id])];
  return [
    { ...main, provenance: { ...withWork(main.provenance, THE_MERGE, seq), copyIds } },
    { id, record, provenance: withWork(copy?.provenance ?? {}, THE_MERGE, seq) },
  ];
}

/** An `add` of an element that is there is an undone delete, which another device may have overtaken. */
function mergeAdd(merge: Merge, record: PageElement): Slot[] {
  const { slot, copies } = merge;
  if (!isLiveSlot(slot)) return [filled(merge, record)];
  const main = { ...slot, provenance: worked(merge, slot.provenance) };
  if (!isWorthKeeping(record, slot.record)) return [main];
  const twin = copies.find((copy) => !isWorthKeeping(record, copy.record));
  return withCopy(merge, main, twin?.record ?? record, twin);
}

function mergeWrite(merge: Merge, record: PageElement, replaces: string[]): Slot[] {
  const { slot, copies, change } = merge;
  const written = { ...record, writeId: change.id };
  const ownCopy = copies.find((copy) => replaces.includes(copy.record.writeId));
  const taken = () => filled(merge, applyToElement(slot.record ?? undefined, change) ?? written);

  if (!isLiveSlot(slot)) return ownCopy ? withCopy(merge, slot, written, ownCopy) : [taken()];
  if (replaces.includes(slot.record.writeId)) return [taken()];

  const wins =
    written.seeded === slot.record.seeded
      ? outranks(change, slot.provenance.stamps?.payload)
      : !written.seeded;
  const [winner, loser] = wins ? [written, slot.record] : [slot.record, written];
  // The author's device goes on showing a write that lost, and has not seen the winner in its place.
  const main = wins ? taken() : { ...slot, provenance: withWork(slot.provenance, THE_MERGE, merge.seq) };
  return ownCopy || isWorthKeeping(loser, winner) ? withCopy(merge, main, loser, ownCopy) : [main];
}

function mergeFields(merge: Merge): Slot[] {
  const { slot, change } = merge;
  const contested = contestFields(slot.provenance, change);
  if (!slot.record || !contested) return [];
  const provenance = worked(merge, restores(contested, change) ? withoutRemoval(contested) : contested);
  return [{ id: slot.id, record: applyToElement(slot.record, change) ?? null, provenance }];
}

/**
 * The slots that a change alters: the element's, and a copy's where two writes met. An element is a register of
 * several values, one for each chain of writes that no other has knowingly replaced.
 */
export function mergeElement(
  stored: Slot | undefined,
  copies: Slot[],
  change: PendingChange,
  seq: number,
): Slot[] {
  const slot = stored ?? { id: change.entityId, record: null, provenance: {} };
  const merge = { slot, copies: copies.filter(isLiveSlot), change, seq };
  const { body } = change;
  switch (body.type) {
    case 'ensure':
      return stored ? [] : [{ ...slot, record: body.record as PageElement }];
    case 'add':
      return mergeAdd(
        { ...merge, slot: { ...slot, provenance: withAddition(slot.provenance, change) } },
        body.record as PageElement,
      );
    case 'write':
      return mergeWrite(merge, body.record, body.replaces);
    case 'remove':
      if (!isLiveSlot(slot) || hasUnseenWork(slot.provenance, change)) return [];
      if (predatesAddition(slot.provenance, change)) return [];
      return [{ ...slot, provenance: withRemoval(slot.provenance, change, seq) }];
    default:
      return mergeFields(merge);
  }
}
