import { backdropOf, dealtOnto } from '@junk-journal/canvas';
import { LIMITS, type Asset, type PageElement } from '@junk-journal/records';
import { adding, copyElement, freshElement, removing, Z_STEP, zAbove, type Edit } from '@junk-journal/rules';
import { notify } from '@/components/ui';
import { counted } from '@/lib/counted';
import { newId } from '@/lib/ids';
import { openPage } from '@/lib/navigation';
import { deviceStore } from '@/stores/account';
import { insertElements, pageElements, perform, select, useEditor } from '@/stores/editor';
import { ensureDayPage } from '@/stores/today';
import { commitWithUndo } from '@/stores/undoable-action';
import { backdropContent } from './insertable';

/** One item's elements, bottom first, around the page's centre. */
type Layout = readonly PageElement[];

/** The page that picked items go to. Each function says whether there was room, and tells the user if not. */
export interface Destination {
  label: string;
  place(layouts: readonly Layout[]): Promise<boolean>;
  fill(image: Asset): Promise<boolean>;
}

const ADDED = 'Added to today’s page';

/** All the elements, above those present, each item where it hides the least. */
const dealt = (layouts: readonly Layout[], present: Layout): PageElement[] => {
  const z = zAbove(present);
  return dealtOnto(present, layouts).map((element, index) => ({ ...element, z: z + index * Z_STEP }));
};

/** Under everything and locked, so that it is not dragged by mistake. It takes the place of the last one. */
function filling(pageId: string, present: Layout, image: Asset): Edit[] {
  const [bottom] = present;
  const z = (bottom?.z ?? Z_STEP) - Z_STEP;
  return [
    ...(bottom && backdropOf(present) ? [removing('element', bottom)] : []),
    adding('element', freshElement(backdropContent(image), { id: newId(), pageId, z, locked: true })),
  ];
}

export function editedPage(onInserted: () => void): Destination {
  const reported = (isInserted: boolean) => {
    if (isInserted) onInserted();
    return isInserted;
  };
  return {
    label: 'Add to page',
    place: async (layouts) => reported(insertElements(dealt(layouts, []))),
    async fill(image) {
      select([]);
      return reported(perform(filling(useEditor.getState().pageId, pageElements(), image)));
    },
  };
}

/** Offers to open the page; or, for a batch that would be tedious to delete there, to undo it. */
async function editToday(
  editsFor: (pageId: string, present: Layout) => Edit[],
  isBatch = false,
): Promise<boolean> {
  const store = deviceStore();
  const pageId = ensureDayPage();
  const close = await store.openElements(pageId);
  const present = store.snapshot.elements.get(pageId) ?? [];
  const edits = editsFor(pageId, present);
  const growth = edits.reduce((sum, { after }) => sum + (after ? 1 : -1), 0);
  const room = Math.max(0, LIMITS.elementsPerPage - present.length);
  const opening = { label: 'Open', onPress: () => openPage(pageId) };
  if (growth > room) {
    const lack = room === 0 ? 'is full' : `has room for only ${counted(room, 'more element')}`;
    notify(`Today’s page ${lack}. A page holds up to ${LIMITS.elementsPerPage}.`, opening);
  } else if (isBatch) commitWithUndo(edits, ADDED);
  else {
    void store.commit(edits);
    notify(ADDED, opening);
  }
  close();
  return growth <= room;
}

export const TODAYS_PAGE: Destination = {
  label: 'Add to today’s page',
  place: (layouts) =>
    editToday(
      (pageId, present) =>
        dealt(layouts, present).map((element) => adding('element', copyElement(element, newId(), pageId))),
      layouts.length > 1,
    ),
  fill: (image) => editToday((pageId, present) => filling(pageId, present, image)),
};
