import {
  WRITABLE_FIELDS,
  type ChangeBody,
  type Entity,
  type PageElement,
  type SyncedRecord,
} from '@junk-journal/records';
import { membersOf, type Edit, type RecordEdit } from '@junk-journal/rules';
import { dequal } from 'dequal/lite';
import type { View } from './view';

export interface Target {
  entity: Entity;
  entityId: string;
  pageId: string | null;
}

export function targetOf(edit: Edit): Target {
  if (edit.entity === 'place') return { entity: 'page', entityId: edit.pageId, pageId: null };
  const record = edit.after ?? edit.before;
  if (!record) throw new Error('An edit needs a record before or after it');
  return { entity: edit.entity, entityId: record.id, pageId: 'pageId' in record ? record.pageId : null };
}

export function currentRecord({ tables, elements }: View, { entity, entityId, pageId }: Target) {
  if (entity !== 'element') return tables[entity].get(entityId);
  return elements.get(pageId ?? '')?.find(({ id }) => id === entityId);
}

export const fieldsOf = (record: SyncedRecord, group: readonly string[]): Record<string, unknown> =>
  Object.fromEntries(group.map((field) => [field, record[field as keyof SyncedRecord]]));

function toggles(field: string, from: string[], to: string[], present: boolean): ChangeBody[] {
  return to
    .filter((member) => !from.includes(member))
    .map((member) => ({ type: 'toggle', field, member, present }));
}

function payloadWrite(before: PageElement, after: PageElement, current?: PageElement): ChangeBody[] {
  if (dequal(before.payload, after.payload)) return [];
  // If the payload was replaced behind the author's back, naming the older write makes the server keep both.
  const { writeId } = current && dequal(current.payload, before.payload) ? current : before;
  // Filling a template's element makes it the user's own; only undoing that hands it back.
  const seeded = after.seeded && !before.seeded;
  return [{ type: 'write', record: { ...after, seeded }, replaces: [writeId] }];
}

function differences(entity: Entity, before: SyncedRecord, after: SyncedRecord): ChangeBody[] {
  const { groups, sets } = WRITABLE_FIELDS[entity];
  return [
    ...groups
      .filter((group) => !dequal(fieldsOf(before, group), fieldsOf(after, group)))
      .map((group): ChangeBody => ({ type: 'set', fields: fieldsOf(after, group) })),
    ...sets.flatMap((field) => {
      const [was, is] = [membersOf(before, field), membersOf(after, field)];
      return [...toggles(field, is, was, false), ...toggles(field, was, is, true)];
    }),
  ];
}

function recordBodies(edit: RecordEdit, current?: SyncedRecord): ChangeBody[] {
  if (!edit.after) return [{ type: 'remove', ...(edit.skipsBin && { skipsBin: true }) }];
  if (!edit.before) {
    if (edit.onlyIfAbsent && current) return [];
    return [{ type: edit.onlyIfAbsent ? 'ensure' : 'add', record: edit.after, anchor: edit.anchor }];
  }
  return [
    ...(edit.entity === 'element'
      ? payloadWrite(edit.before, edit.after, current as PageElement | undefined)
      : []),
    ...differences(edit.entity, edit.before, edit.after),
  ];
}

/** The small changes that carry out an edit: one for each field group that it alters. */
export function bodiesFor(edit: Edit, view: View): ChangeBody[] {
  if (edit.entity === 'place') return [{ type: 'move', ...edit.after }];
  return recordBodies(edit, currentRecord(view, targetOf(edit)));
}
