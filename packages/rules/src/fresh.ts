import {
  PAGE_SIZE,
  type Background,
  type ContentSummary,
  type Cover,
  type ElementContent,
  type Journal,
  type Page,
  type PageElement,
  type Tracked,
} from '@junk-journal/records';

export const DEFAULT_PAPER: Background = {
  type: 'dots',
  colour: '#fdfaf3',
  spacing: 45,
  lineColour: '#cfc6b4',
};

export const NO_CONTENT: ContentSummary = { elementCount: 0, contentCount: 0, fingerprint: 0 };

export function freshTracking(id: string, at = new Date().toISOString()): Tracked {
  return { id, version: 0, createdAt: at, updatedAt: at, deletedAt: null };
}

export const colourCover = (coverColour: string): Cover => ({
  coverType: 'colour',
  coverColour,
  coverGradient: null,
  coverImageKey: null,
});

export function freshJournal(
  fields: Pick<Journal, 'id' | 'ownerId' | 'title'> & Cover & Partial<Journal>,
): Journal {
  return { ...freshTracking(fields.id), isDaily: false, pageOrder: [], ...fields };
}

export function freshPage(fields: Pick<Page, 'id' | 'journalId'> & Partial<Page>): Page {
  return {
    ...freshTracking(fields.id),
    ...NO_CONTENT,
    ...PAGE_SIZE,
    date: null,
    background: DEFAULT_PAPER,
    thumbnailKey: null,
    ...fields,
  };
}

type ElementFields = Omit<PageElement, 'kind' | 'payload' | 'writeId'>;

/** An element at the page's centre, unless `fields` place it elsewhere. */
export function freshElement<Content extends ElementContent>(
  content: Content,
  fields: Pick<ElementFields, 'id' | 'pageId'> & Partial<ElementFields>,
): PageElement & Content {
  const element: Omit<PageElement, 'kind' | 'payload'> = {
    x: PAGE_SIZE.width / 2,
    y: PAGE_SIZE.height / 2,
    scale: 1,
    rotation: 0,
    flipped: false,
    z: 0,
    opacity: 1,
    locked: false,
    ticks: [],
    seeded: false,
    ...fields,
    writeId: fields.id,
  };
  return { ...element, kind: content.kind, payload: content.payload } as PageElement & Content;
}

/** A deep copy that shares no id with its source. */
export function copyElement(source: PageElement, id: string, pageId: string): PageElement {
  const { startedFrom: _, ...copy } = structuredClone(source);
  return { ...copy, id, pageId, writeId: id, seeded: false };
}
