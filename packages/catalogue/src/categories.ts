const STICKER_LABELS = {
  tape: 'Washi tape',
  scraps: 'Paper scraps',
  pressed: 'Pressed flowers',
  botanicals: 'Botanicals',
  frames: 'Frames',
  labels: 'Labels',
  tickets: 'Tickets',
  postage: 'Postage stamps',
  postmarks: 'Postmarks',
  print: 'Books & ledgers',
  tags: 'Tags',
  lace: 'Lace & doilies',
  seals: 'Wax seals',
  envelopes: 'Envelopes & cards',
  fasteners: 'Clips & corners',
  sewing: 'Buttons & ribbons',
  words: 'Words',
  dates: 'Days & months',
  letters: 'Letters & numbers',
  planner: 'Planner',
  paint: 'Paint & stains',
  stamps: 'Rubber stamps',
  doodles: 'Doodles',
  animals: 'Animals',
  food: 'Food & drink',
  travel: 'Travel',
  sky: 'Sky & weather',
  hobbies: 'Hobbies & parties',
  objects: 'Everyday things',
  moods: 'Hearts & moods',
  milestones: 'Streak rewards',
} as const;

const IMAGE_LABELS = {
  papers: 'Old papers',
  patterns: 'Patterned papers',
  maps: 'Maps & charts',
  textures: 'Textures',
  backdrops: 'Backdrops',
} as const;

export type CategoryId = keyof typeof STICKER_LABELS | keyof typeof IMAGE_LABELS;

export interface Category {
  id: string;
  label: string;
  type: 'sticker' | 'image';
}

const categoriesOf = (labels: Record<string, string>, type: Category['type']): Category[] =>
  Object.entries(labels).map(([id, label]) => ({ id, label, type }));

/** In the order in which they are browsed. */
export const CATEGORIES: readonly Category[] = [
  ...categoriesOf(STICKER_LABELS, 'sticker'),
  ...categoriesOf(IMAGE_LABELS, 'image'),
];

const labels = new Map(CATEGORIES.map(({ id, label }) => [id, label]));

/** A category that a curator made up is its own label. */
export const categoryLabel = (category: string): string => labels.get(category) ?? category;
