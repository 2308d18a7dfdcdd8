import { listTemplates } from '@junk-journal/backend-client';
import { BUILT_IN_TEMPLATES, builtInTemplate } from '@junk-journal/catalogue';
import { liveRecords, type Snapshot } from '@junk-journal/device-store';
import { MAX_LISTING_LIMIT, type OwnTemplate, type Template } from '@junk-journal/records';
import { useQuery } from '@tanstack/react-query';
import { dequal } from 'dequal/lite';
import { useMemo } from 'react';
import { deviceStore, readNote, useJournals, useNote, writeNote } from './account';
import { useFavourites } from './favourites';
import { backend } from './session';

/** A template as lists show it: built in, published by a curator, or the user's own. */
export type TemplateEntry = Pick<Template, 'id' | 'kind' | 'title' | 'category' | 'isPremium'> &
  Partial<Pick<Template, 'previewKey' | 'paper' | 'cover'>> & { own?: OwnTemplate };

/** The Collection as this device last saw it. */
const LISTING_NOTE = 'template-listing';
/** Published templates that were fetched, by id. They stay after they are retired. */
const KEPT_NOTE = 'kept-templates';
const RECENT_NOTE = 'recent-templates';
const RECENT_COUNT = 12;
const NO_IDS: readonly string[] = [];

type Kept = Record<string, Template>;

const ownEntry = (own: OwnTemplate): TemplateEntry => ({
  id: own.id,
  kind: 'page',
  title: own.title,
  category: 'Mine',
  isPremium: false,
  paper: own.background,
  own,
});

function entryAmong(
  id: string,
  ownTemplates: Snapshot['tables']['ownTemplate'],
  listing: readonly Template[] = [],
  kept: Kept = {},
): TemplateEntry | undefined {
  const own = ownTemplates.get(id);
  if (own) return own.deletedAt ? undefined : ownEntry(own);
  return listing.find((template) => template.id === id) ?? kept[id] ?? builtInTemplate(id);
}

export const templateEntry = (id: string): TemplateEntry | undefined =>
  entryAmong(id, deviceStore().snapshot.tables.ownTemplate, readNote(LISTING_NOTE), readNote(KEPT_NOTE));

/** For each id, its template if this device knows it. */
export function useTemplateEntries(ids: readonly (string | null)[]): (TemplateEntry | undefined)[] {
  const ownTemplates = useJournals(({ tables }) => tables.ownTemplate);
  const listing = useNote<Template[]>(LISTING_NOTE);
  const kept = useNote<Kept>(KEPT_NOTE);
  return useMemo(
    () => ids.map((id) => (id ? entryAmong(id, ownTemplates, listing, kept) : undefined)),
    [ids, ownTemplates, listing, kept],
  );
}

function useKnownTemplates(ids: readonly string[]): TemplateEntry[] {
  const entries = useTemplateEntries(ids);
  return useMemo(() => entries.filter((entry) => entry !== undefined), [entries]);
}

export function useSavedTemplates(): TemplateEntry[] {
  const favourites = useFavourites('template');
  return useKnownTemplates(useMemo(() => favourites.map(({ targetId }) => targetId), [favourites]));
}

export const useRecentTemplates = (): TemplateEntry[] =>
  useKnownTemplates(useNote<string[]>(RECENT_NOTE) ?? NO_IDS);

/** The newest first. */
export function useOwnTemplates(): TemplateEntry[] {
  const table = useJournals(({ tables }) => tables.ownTemplate);
  return useMemo(
    () =>
      liveRecords(table)
        .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
        .map(ownEntry),
    [table],
  );
}

async function refreshListing(): Promise<null> {
  const store = deviceStore();
  const listing: Template[] = [];
  for (let offset = 0, more = true; more; offset += MAX_LISTING_LIMIT) {
    const { items, total } = await listTemplates(backend.request, {
      sort: 'new',
      limit: MAX_LISTING_LIMIT,
      offset,
    });
    listing.push(...items);
    more = offset + MAX_LISTING_LIMIT < total;
  }
  if (!dequal(listing, store.snapshot.notes.get(LISTING_NOTE))) await store.setNote(LISTING_NOTE, listing);
  return null;
}

/** All of the Collection, without waiting for it: until it has first been fetched, the built-in templates. */
export function useListedTemplates(): readonly TemplateEntry[] {
  useQuery({ queryKey: [LISTING_NOTE], queryFn: refreshListing, staleTime: 60_000 });
  return useNote<Template[]>(LISTING_NOTE) ?? BUILT_IN_TEMPLATES;
}

export const rememberPublished = (template: Template): void =>
  writeNote(KEPT_NOTE, { ...readNote<Kept>(KEPT_NOTE), [template.id]: { ...template, content: null } });

export function rememberUse(id: string): void {
  const others = (readNote<string[]>(RECENT_NOTE) ?? []).filter((other) => other !== id);
  writeNote(RECENT_NOTE, [id, ...others].slice(0, RECENT_COUNT));
}
