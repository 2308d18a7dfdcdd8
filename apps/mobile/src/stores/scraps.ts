import { boxCentre, frameAround, PAGE_BOX } from '@junk-journal/canvas';
import type { Tables } from '@junk-journal/device-store';
import type { ElementContent, PageElement, Scrap } from '@junk-journal/records';
import {
  addingScrap,
  byStacking,
  changing,
  freshElement,
  removing,
  scrapIdFor,
  timeInBatch,
  type Edit,
} from '@junk-journal/rules';
import { newId } from '@/lib/ids';
import { accountId, deviceStore, useJournals } from './account';
import { commitWithUndo } from './undoable-action';

type Labels = Partial<Pick<Scrap, 'name' | 'tags' | 'folderIds'>>;

/** Undefined for content that can be kept only as a component. */
export const scrapIdOf = (content: ElementContent): string | undefined => scrapIdFor(accountId(), content);

export function liveScrap(tables: Tables, id: string | undefined): Scrap | undefined {
  const scrap = tables.scrap.get(id ?? '');
  return scrap?.deletedAt ? undefined : scrap;
}

export const useIsScrap = (id: string | undefined): boolean =>
  useJournals(({ tables }) => liveScrap(tables, id) !== undefined);

/**
 * Keeps pictures and shapes in one action and in order, and gives how many the library did not have yet. One
 * that it has, or had, comes to the front and joins the folders.
 */
export function keepScraps(contents: readonly ElementContent[], labels: Labels = {}): number {
  const { tables } = deviceStore().snapshot;
  const edits: Edit[] = [];
  const distinct = new Map(contents.map((each) => [scrapIdOf(each), each]));
  const now = new Date();
  let newCount = 0;
  for (const [index, [id, content]] of [...distinct].entries()) {
    if (!id) continue;
    const usedAt = timeInBatch(now, index);
    const known = tables.scrap.get(id);
    if (!known || known.deletedAt) {
      const kind = content.kind === 'shape' ? 'shape' : 'picture';
      const element = freshElement(content, { id, pageId: id });
      edits.push(...addingScrap({ id, ownerId: accountId(), kind, usedAt, ...labels }, [element]));
      newCount++;
    }
    if (known) {
      const folderIds = [...new Set([...known.folderIds, ...(labels.folderIds ?? [])])];
      edits.push(changing('scrap', known, { folderIds, usedAt }));
    }
  }
  void deviceStore().commit(edits);
  return newCount;
}

export function toggleScrap(content: ElementContent, name = ''): void {
  const scrap = liveScrap(deviceStore().snapshot.tables, scrapIdOf(content));
  if (scrap) commitWithUndo([removing('scrap', scrap)], 'Removed from Favourites');
  else keepScraps([content], { name });
}

export function keepComponent(elements: readonly PageElement[], labels: Labels): void {
  const [from, to] = [frameAround(elements), boxCentre(PAGE_BOX)];
  const layout = [...elements]
    .sort(byStacking)
    .map((element) => ({ ...element, x: element.x + to.x - from.x, y: element.y + to.y - from.y }));
  const edits = addingScrap({ id: newId(), ownerId: accountId(), kind: 'component', ...labels }, layout);
  commitWithUndo(edits, 'Saved to Favourites');
}
