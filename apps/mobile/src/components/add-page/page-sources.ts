import { PAGE_SIZE, type Background } from '@junk-journal/records';
import { freshElement, type PageDraft } from '@junk-journal/rules';
import { photoContent } from '@/components/photos/photo-content';
import { pickPhotos, type KeptPhoto } from '@/components/photos/pick-photos';
import { TemplateOptions } from '@/components/templates/TemplateOptions';
import { newId } from '@/lib/ids';
import { draftOf } from '@/stores/page-actions';
import { draftsFrom } from '@/stores/template-use';
import { BlankOptions } from './BlankOptions';
import { DuplicateOptions } from './DuplicateOptions';
import { spreadLanding } from './landing';
import type { PageSource } from './page-source';
import { PaperOptions } from './PaperOptions';

const PHOTO_SHARE = 0.86;

const blankPages = (count: number, background: Background): PageDraft[] =>
  Array.from({ length: count }, () => ({ background }));

function photoPage(photo: KeptPhoto, background: Background): PageDraft {
  const fit = PHOTO_SHARE * Math.min(PAGE_SIZE.width / photo.width, PAGE_SIZE.height / photo.height);
  const content = photoContent(photo, fit * Math.max(photo.width, photo.height));
  return { background, elements: [freshElement(content, { id: newId(), pageId: newId() })] };
}

/** The sheet offers each of these, in this order. */
export const PAGE_SOURCES = {
  blank: {
    label: 'Blank',
    icon: 'document-outline',
    Options: BlankOptions,
    landing: ({ index, choices }) => ({ index, count: choices.count }),
    drafts: async ({ choices }) => blankPages(choices.count, choices.paper),
  },
  template: {
    label: 'Template',
    icon: 'reader-outline',
    Options: TemplateOptions,
    isUndecided: ({ template }) => !template,
    landing: ({ index, choices }) => ({ index, count: choices.count }),
    drafts: async ({ choices: { template, count } }) => (template ? draftsFrom(template, count) : []),
  },
  spread: {
    label: 'Spread',
    icon: 'book-outline',
    Options: PaperOptions,
    landing: ({ index, pages }) => spreadLanding(index, pages.length),
    drafts: async ({ index, pages, choices }) =>
      blankPages(spreadLanding(index, pages.length).count, choices.paper),
  },
  duplicate: {
    label: 'Duplicate',
    icon: 'copy-outline',
    needsPages: true,
    Options: DuplicateOptions,
    landing: ({ index }) => ({ index, count: 1 }),
    drafts: ({ pages, choices: { original } }) =>
      Promise.all(pages.slice(original, original + 1).map(draftOf)),
  },
  photos: {
    label: 'Photos',
    icon: 'images-outline',
    Options: PaperOptions,
    action: 'Choose photos, one to a page',
    landing: ({ index }) => ({ index, count: 1 }),
    async drafts({ choices }, onProgress) {
      const photos = await pickPhotos({ source: 'gallery', multiple: true, onProgress });
      return photos.map((photo) => photoPage(photo, choices.paper));
    },
  },
} satisfies Record<string, PageSource>;

export type SourceName = keyof typeof PAGE_SOURCES;
