import type {
  Asset,
  ElementContent,
  Favourite,
  Filing,
  Folder,
  PageElement,
  PicturePayload,
  Scrap,
  Tracked,
} from '@junk-journal/records';
import { adding, changing, type Edit } from './edit';
import { copyElement, freshTracking, NO_CONTENT } from './fresh';
import { derivedId, favouriteId } from './ids';
import { localDate } from './dates';

export const UNFILED: Filing = { name: '', tags: [], folderIds: [], useCount: 0, usedAt: null };

export function freshFavourite(
  fields: Pick<Favourite, 'userId' | 'targetType' | 'targetId'> & Partial<Favourite>,
): Favourite {
  return { ...freshTracking(favouriteId(fields.userId, fields.targetId)), ...UNFILED, ...fields };
}

/** One id for one picture, and for one shape in one set of colours, so that each is kept once on all devices. */
export function scrapIdFor(ownerId: string, { kind, payload }: ElementContent): string | undefined {
  if ('imageKey' in payload && payload.imageKey) return derivedId('scrap', ownerId, payload.imageKey);
  if (kind !== 'shape') return undefined;
  const { shapeType, width, height, fill, borderColour, borderWidth, grid } = payload;
  const cells = grid ? [grid.rows, grid.columns, grid.cell, grid.mark, grid.markColour, grid.labels] : [];
  const looks = [shapeType, width, height, fill, borderColour, borderWidth, ...cells];
  return derivedId('scrap', ownerId, JSON.stringify(looks).toLowerCase());
}

function picturesIn(elements: readonly PageElement[]): Scrap['pictures'] {
  const pictures = new Map<string, Pick<PicturePayload, 'assetId' | 'imageKey'>>();
  for (const element of elements) {
    if (element.kind !== 'sticker' && element.kind !== 'image') continue;
    const { assetId, imageKey } = element.payload;
    if (imageKey) pictures.set(imageKey, { imageKey });
    else if (assetId) pictures.set(assetId, { assetId });
  }
  return [...pictures.values()];
}

/** Creates a scrap with its own copies of the elements, or takes it out of the bin. */
export function addingScrap(
  fields: Pick<Scrap, 'id' | 'ownerId' | 'kind'> & Partial<Scrap>,
  elements: readonly PageElement[],
): Edit[] {
  const { id } = fields;
  const scrap = {
    ...freshTracking(id),
    ...UNFILED,
    ...NO_CONTENT,
    pictures: picturesIn(elements),
    ...fields,
  };
  const copies = elements.map((element, index) => ({
    ...copyElement(element, derivedId('scrap-element', id, String(index)), id),
    locked: false,
  }));
  return [adding('scrap', scrap), ...copies.map((copy) => adding('element', copy))];
}

export type Lock = 'premium' | 'milestone';

/** What keeps an asset from being picked. A streak alone unlocks a milestone sticker; a heart unlocks nothing. */
export function lockOf(
  { isPremium, milestone }: Pick<Asset, 'isPremium' | 'milestone'>,
  earned: { premium: boolean; bestStreak: number },
): Lock | undefined {
  if (milestone !== null) return earned.bestStreak < milestone ? 'milestone' : undefined;
  return isPremium && !earned.premium ? 'premium' : undefined;
}

/** Tags as people type them: split at commas of any script, without hash marks, blanks or repeats. */
export function parseTags(text: string): string[] {
  const tags = text
    .split(/[,;#\n，、،]/)
    .map((tag) => tag.trim().replace(/\s+/g, ' ').normalize().toLowerCase());
  return [...new Set(tags.filter(Boolean))].sort();
}

export type LibraryOrder = 'recent' | 'most-used' | 'name';

interface Sortable {
  name: string;
  entity: 'favourite' | 'scrap';
  record: Filing & Tracked;
}

type Comparison = (a: Sortable, b: Sortable) => number;

const lastTouched = ({ record }: Sortable) => record.usedAt ?? record.createdAt;
const descending = (a: string, b: string) => Number(a < b) - Number(a > b);
const latestFirst: Comparison = (a, b) =>
  descending(lastTouched(a), lastTouched(b)) || descending(a.record.id, b.record.id);
const { compare } = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

const COMPARISONS: Record<LibraryOrder, Comparison> = {
  recent: latestFirst,
  'most-used': (a, b) => b.record.useCount - a.record.useCount || latestFirst(a, b),
  name: (a, b) => compare(a.name, b.name) || latestFirst(a, b),
};

/** The time to give one of several items that are added or used together, so that Recent keeps their order. */
export const timeInBatch = (now: Date, index: number): string =>
  new Date(now.getTime() - index).toISOString();

/** With `firstDate`, the scraps added on that local date lead. */
export function sortLibrary<Item extends Sortable>(
  items: readonly Item[],
  order: LibraryOrder,
  firstDate?: string,
): Item[] {
  const sorted = [...items].sort(COMPARISONS[order]);
  if (!firstDate) return sorted;
  const leading = new Set(
    sorted.filter(
      ({ entity, record }) => entity === 'scrap' && localDate(new Date(record.createdAt)) === firstDate,
    ),
  );
  return [...leading, ...sorted.filter((item) => !leading.has(item))];
}

export const byFolderPosition = (a: Folder, b: Folder): number =>
  a.position - b.position || descending(b.id, a.id);

/** Moves a folder to `index` among folders in order. Numbering them afresh also parts two devices' ties. */
export function movingFolder(folders: readonly Folder[], moved: Folder, index: number): Edit[] {
  const order = folders.filter(({ id }) => id !== moved.id);
  order.splice(Math.max(0, index), 0, moved);
  return order.map((folder, position) => changing('folder', folder, { position }));
}
