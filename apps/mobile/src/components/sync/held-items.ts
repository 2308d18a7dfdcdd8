import { holderOf, type Tables } from '@junk-journal/device-store';
import { groupHeld, type HeldGroup } from '@junk-journal/outbox';
import type { Entity, IndexRecord } from '@junk-journal/records';
import { useMemo } from 'react';
import { useJournals } from '@/stores/account';

export interface HeldItem extends HeldGroup {
  title: string;
  /** Where the user can see it, or make room for it. */
  pageId?: string;
  journalId?: string;
}

const NOUNS: Record<Entity, string> = {
  journal: 'A journal',
  page: 'A page',
  element: 'Something on a page',
  visit: 'A day of your streak',
  preferences: 'Your preferences',
  favourite: 'A favourite',
  scrap: 'A library item',
  folder: 'A library folder',
  ownTemplate: 'One of your templates',
};

const recordOf = (
  { change: { entity, entityId, pageId } }: HeldGroup,
  tables: Tables,
): IndexRecord | undefined =>
  entity === 'element' ? holderOf(tables, pageId ?? '') : tables[entity].get(entityId);

function describe(group: HeldGroup, tables: Tables): HeldItem {
  const record = recordOf(group, tables);
  const noun = NOUNS[group.change.entity];
  if (record && 'pageOrder' in record)
    return { ...group, title: `The journal “${record.title}”`, journalId: record.id };
  if (!record || !('journalId' in record)) return { ...group, title: noun };
  const journal = tables.journal.get(record.journalId);
  const title = journal ? `${noun} in “${journal.title}”` : noun;
  return { ...group, title, pageId: record.id, journalId: journal?.id };
}

/** What the server has turned down, less what the user has deleted since. */
export function useHeldItems(): HeldItem[] {
  // Nearly always nothing is held, and then no edit renders the caller.
  const held = useJournals((snapshot) =>
    snapshot.queue.some(({ refusal }) => refusal) ? snapshot : undefined,
  );
  return useMemo(() => {
    if (!held) return [];
    return groupHeld(held.queue)
      .filter((group) => group.change.body.type === 'remove' || !recordOf(group, held.tables)?.deletedAt)
      .map((group) => describe(group, held.tables));
  }, [held]);
}
