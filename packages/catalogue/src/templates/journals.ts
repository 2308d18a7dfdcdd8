import type { TemplatePage } from '@junk-journal/records';

export interface JournalDesign {
  title: string;
  /** The two stops of the cover's gradient. */
  cover: [string, string];
  premium?: boolean;
  /** Slugs of page designs, each with how long after the chosen date it falls. */
  pages: [slug: string, ahead?: TemplatePage['ahead']][];
}

type Pages = JournalDesign['pages'];

const once = (slugs: string): Pages => slugs.split(' ').map((slug) => [slug]);
const repeated = (count: number, step: { days?: number; months?: number }, ...slugs: string[]): Pages =>
  Array.from({ length: count }, (_, turn) => turn).flatMap((turn) =>
    slugs.map((slug): Pages[number] => [
      slug,
      { days: turn * (step.days ?? 0), months: turn * (step.months ?? 0) },
    ]),
  );

export const JOURNAL_DESIGNS: Record<string, JournalDesign> = {
  'bullet-journal': {
    title: 'Bullet journal month',
    cover: ['#2f3640', '#59657a'],
    pages: [
      ...once('month-cover monthly-log habit-tracker mood-tracker'),
      ...repeated(5, { days: 7 }, 'week-in-rows', 'weekly-dashboard'),
    ],
  },
  'first-junk-journal': {
    title: 'First junk journal',
    cover: ['#a9794a', '#6b4226'],
    pages: once('attic-finds herbarium happy-mail photo-booth four-instants photo-diary'),
  },
  'trip-journal': {
    title: 'Trip journal',
    cover: ['#2f6f94', '#8cc1c9'],
    pages: [
      ...once('packing-list itinerary'),
      ...repeated(5, { days: 1 }, 'travel-day'),
      ...once('eating-out mosaic one-big-photo'),
    ],
  },
  'week-of-thanks': {
    title: 'A week of thanks',
    cover: ['#d9899a', '#f3c9a8'],
    pages: [...repeated(7, { days: 1 }, 'three-good-things'), ['little-joys', { days: 6, months: 0 }]],
  },
  'recipe-book': {
    title: 'Recipe book',
    cover: ['#c98a1b', '#e9c46a'],
    pages: [...once('meal-plan shopping-list'), ...repeated(5, {}, 'recipe'), ...once('eating-out')],
  },
  'books-and-films': {
    title: 'Books and films',
    cover: ['#3f5a3c', '#7f9c6c'],
    pages: [...once('reading-log film-log'), ...repeated(4, {}, 'book-review')],
  },
  'year-planner': {
    title: 'Twelve months',
    cover: ['#7a62ad', '#e3a7c0'],
    premium: true,
    pages: [
      ...once('year-in-pixels future-log'),
      ...repeated(12, { months: 1 }, 'month-calendar', 'month-in-review'),
    ],
  },
  'keepsake-album': {
    title: 'Keepsake album',
    cover: ['#5a1f2b', '#9c4a4f'],
    premium: true,
    pages: once(
      'family-album family-recipe tea-and-roses thank-you-letter celebration postcard-home far-hills wish-list',
    ),
  },
};
