import type { Folder } from '@junk-journal/records';
import type { IconName, Option } from '@/components/ui';
import type { LibraryItem } from '@/stores/library';

/** One chip's part of the library: all of it, one kind of item, or a folder. */
export interface Shelf extends Option<string | null> {
  folderId?: string;
  holds: (item: LibraryItem) => boolean;
  empty: { icon: IconName; title: string; message: string };
}

const isScrapOf = (kind: string) => (item: LibraryItem) =>
  item.entity === 'scrap' && item.record.kind === kind;

const EVERYTHING: Shelf = {
  value: null,
  label: 'All',
  holds: () => true,
  empty: {
    icon: 'heart-outline',
    title: 'Start your stash',
    message: 'Heart a sticker while you decorate a page, or add your own tickets, receipts and photos.',
  },
};

const KINDS: Shelf[] = [
  {
    value: 'pictures',
    label: 'My scraps',
    holds: isScrapOf('picture'),
    empty: {
      icon: 'cut-outline',
      title: 'No scraps yet',
      message: 'Photograph a ticket or a leaf, and cut it out here.',
    },
  },
  {
    value: 'hearted',
    label: 'Hearted',
    holds: (item) => item.entity === 'favourite' || item.record.kind === 'shape',
    empty: {
      icon: 'heart-outline',
      title: 'Nothing hearted yet',
      message: 'Tap the heart on any sticker, image or shape.',
    },
  },
  {
    value: 'components',
    label: 'Components',
    holds: isScrapOf('component'),
    empty: {
      icon: 'layers-outline',
      title: 'No components yet',
      message:
        'Select things on a page and tap Keep to save them as one item, to use again in the same layout.',
    },
  },
];

const folderShelf = ({ id, name }: Folder): Shelf => ({
  value: id,
  label: name,
  icon: 'folder-outline',
  folderId: id,
  holds: ({ record }) => record.folderIds.includes(id),
  empty: {
    icon: 'folder-open-outline',
    title: 'This folder is empty',
    message: 'Add pictures here, or select items under All and file them here.',
  },
});

export const shelvesOf = (folders: readonly Folder[]): [Shelf, ...Shelf[]] => [
  EVERYTHING,
  ...folders.map(folderShelf),
  ...KINDS,
];
