import { WRITABLE_FIELDS, type Entity, type SyncedRecord } from '@junk-journal/records';
import { inverted, membersOf, livePagesOf, summarise, type Edit } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import { currentRecord, fieldsOf, targetOf } from './changes-for';
import type { View } from './view';

function holdsOtherWork(
  view: View,
  made: SyncedRecord,
  current: SyncedRecord,
  removedIds: Set<string>,
): boolean {
  if ('payload' in made)
    return !dequal(fieldsOf(made, ['payload', 'ticks']), fieldsOf(current, ['payload', 'ticks']));
  if ('pageOrder' in made && 'pageOrder' in current) {
    const known = new Set(made.pageOrder);
    return livePagesOf(current, view.tables.page).some(({ id }) => !removedIds.has(id) && !known.has(id));
  }
  if (!('fingerprint' in made)) return false;
  const remaining = view.elements.get(made.id)?.filter(({ id }) => !removedIds.has(id)) ?? [];
  return remaining.length > 0 && summarise(remaining).fingerprint !== made.fingerprint;
}

/** `current` with each group put back to `original`, unless it has been changed again since `made`. */
function putBack(
  entity: Entity,
  current: SyncedRecord,
  made: SyncedRecord,
  original: SyncedRecord,
): SyncedRecord {
  const { groups, sets } = WRITABLE_FIELDS[entity];
  const untouched = (group: readonly string[]) => dequal(fieldsOf(current, group), fieldsOf(made, group));
  const restored = groups.filter(untouched).flat();
  if (entity === 'element' && untouched(['payload'])) restored.push('payload', 'seeded');
  const lists = sets.map((field) => {
    const [now, was, is] = [membersOf(current, field), membersOf(original, field), membersOf(made, field)];
    const kept = now.filter((member) => was.includes(member) || !is.includes(member));
    return [field, [...new Set([...kept, ...was.filter((member) => !is.includes(member))])].sort()];
  });
  return { ...current, ...fieldsOf(original, restored), ...Object.fromEntries(lists) } as SyncedRecord;
}

/** The inverse of an action, less whatever would take away work done since. Its holders must be open in `view`. */
export function undoable(action: readonly Edit[], view: View): Edit[] {
  const removedIds = new Set<string>();
  return inverted(action).flatMap((edit): Edit[] => {
    const current = currentRecord(view, targetOf(edit));
    if (edit.entity === 'place') return current ? [edit] : [];
    if (!edit.before) return [{ ...edit, onlyIfAbsent: false }];
    if (!current) return [];
    if (edit.after) {
      const after = putBack(edit.entity, current, edit.before, edit.after);
      return dequal(after, current) ? [] : [{ entity: edit.entity, before: current, after } as Edit];
    }
    if (holdsOtherWork(view, edit.before, current, removedIds)) return [];
    removedIds.add(current.id);
    // What was restored goes back to the bin, and what was new does not.
    const skipsBin = (edit.entity === 'page' || edit.entity === 'journal') && !edit.before.deletedAt;
    return [{ ...edit, before: current, skipsBin } as Edit];
  });
}
