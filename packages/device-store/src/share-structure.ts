import type { IndexRecord, PageElement } from '@junk-journal/records';
import { dequal } from 'dequal/lite';
import { tablesFrom, type View } from './view';

function sharedMap<Value>(
  before: ReadonlyMap<string, Value>,
  after: ReadonlyMap<string, Value>,
  share: (before: Value, after: Value) => Value,
): ReadonlyMap<string, Value> {
  if (before === after) return before;
  const shared = new Map<string, Value>();
  let unchanged = before.size === after.size;
  for (const [id, value] of after) {
    const old = before.get(id);
    const kept = old === undefined || old === value ? value : share(old, value);
    unchanged &&= kept === old;
    shared.set(id, kept);
  }
  return unchanged ? before : shared;
}

function sharedRecord(before: IndexRecord, after: IndexRecord): IndexRecord {
  if (dequal(before, after)) return before;
  const samePaper =
    'background' in before && 'background' in after && dequal(before.background, after.background);
  return samePaper ? { ...after, background: before.background } : after;
}

function sharedElement(before: PageElement | undefined, after: PageElement): PageElement {
  if (!before || before === after || !dequal(before.payload, after.payload)) return after;
  const shared = { ...after, payload: before.payload } as PageElement;
  return dequal(before, shared) ? before : shared;
}

function sharedElements(
  before: readonly PageElement[],
  after: readonly PageElement[],
): readonly PageElement[] {
  const old = new Map(before.map((element) => [element.id, element]));
  const shared = after.map((element) => sharedElement(old.get(element.id), element));
  return shared.length === before.length && shared.every((element, at) => element === before[at])
    ? before
    : shared;
}

/** `after`, reusing every object of `before` that it equals, so that a sync repaints nothing it did not alter. */
export function shareStructure(before: View, after: View): View {
  return {
    tables: tablesFrom((entity) =>
      sharedMap<IndexRecord>(before.tables[entity], after.tables[entity], sharedRecord),
    ),
    elements: sharedMap(before.elements, after.elements, sharedElements),
  };
}
