import { family, type Design, type Size } from '../piece';
import { DOCUMENTS, type DocumentName } from '../kit/documents';
import { engraving } from '../kit/icons';
import { paragraph, text } from '../kit/lettering';
import { flourish, rule } from '../kit/ornaments';
import { cornersOf, OUTLINES, torn } from '../kit/outlines';
import { COLOURS, type Colour } from '../kit/palette';
import { planted, type PlantName } from '../kit/plants';
import { DEFINITIONS } from '../kit/prose';
import { card, TEARS, tornSheet, type TearName } from '../kit/sheets';
import { dashed, line, path, pen, placed, rect, tint } from '../kit/svg';

const { ink, sepia, ivory, cream } = COLOURS;

// prettier-ignore
const LEAVES: [title: string, DocumentName, TearName, Size, Colour, age: number][] = [
  ['Old letter', 'letter', 'all', [580, 680], 'manila', 0.7], ['Letter fragment', 'letter', 'shard', [680, 400], 'ivory', 0.4],
  ['Novel page', 'novel', 'spine', [560, 780], 'cream', 0.45], ['Novel corner', 'novel', 'corner', [600, 600], 'cream', 0.6],
  ['Sheet music', 'music', 'all', [640, 580], 'cream', 0.5], ['Music strip', 'music', 'ends', [860, 200], 'ivory', 0.4],
  ['Dictionary page', 'dictionary', 'foot', [600, 700], 'ivory', 0.4], ['Newspaper cutting', 'newspaper', 'foot', [600, 620], 'cream', 0.35],
  ['Newsprint corner', 'newspaper', 'corner', [760, 640], 'ivory', 0.3], ['Household ledger', 'accounts', 'spine', [560, 720], 'cream', 0.5],
  ['Ledger fragment', 'accounts', 'shard', [660, 460], 'mint', 0.35], ['Diary leaf', 'diary', 'spine', [540, 700], 'ivory', 0.3],
  ['Typed page', 'typescript', 'ends', [600, 480], 'white', 0.25], ['Manuscript', 'manuscript', 'all', [560, 620], 'manila', 0.85],
  ['Railway timetable', 'timetable', 'foot', [580, 560], 'butter', 0.35], ['Field guide page', 'flora', 'spine', [560, 800], 'ivory', 0.45],
];

const SPECIMENS: [PlantName, latin: string][] = [
  ['fern', 'Dryopteris filix-mas'],
  ['poppy', 'Papaver rhoeas'],
  ['lavender', 'Lavandula angustifolia'],
  ['ginkgo', 'Ginkgo biloba'],
  ['cornflower', 'Centaurea cyanus'],
  ['buttercup', 'Ranunculus acris'],
];

const ADVERTS: [icon: string, name: string, claim: string, Colour][] = [
  ['velocipede', 'The Zephyr Bicycle', 'Swift, silent and kind to hats', 'cream'],
  ['sewing-machine', 'Thimble & Hem', 'Sewing machines on easy terms', 'blush'],
  ['fountain-pen', 'The Everflow Pen', 'It never blots a kind word', 'sky'],
  ['teapot', 'Larkmere Teas', 'A comfort in all weathers', 'butter'],
  ['umbrella', 'Drizzlewick’s', 'Umbrellas made and mended', 'mint'],
  ['photo-camera', 'Portraits Taken', 'Daily, while the light lasts', 'manila'],
];

const RECEIPTS: [shop: string, items: string[]][] = [
  ['Corner Café', ['Flat white', 'Almond bun', 'Window seat', 'One more chapter']],
  ['Old Books', ['Poems, foxed', 'Pocket atlas', 'Bookmark', 'An hour, lost']],
  ['Flower Stall', ['Tulips x 12', 'Eucalyptus', 'Brown paper', 'String']],
];

export const printedMatter = family({ category: 'print', tags: 'vintage paper text ephemera' }, [
  ...LEAVES.map(([title, document, tear, size, ground, age]): Design => ({
    title,
    tags: `torn page book ${document}`,
    size,
    draw: (w, h, random) =>
      tornSheet(w, h, TEARS[tear], COLOURS[ground], age, random, DOCUMENTS[document](w, h, random)),
  })),
  ...SPECIMENS.map(([plant, latin], at): Design => ({
    title: `${plant} specimen`,
    tags: 'herbarium botanical plate flower card',
    size: [480, 700],
    draw: (w, h, random) =>
      card(
        OUTLINES.box(w, h),
        ivory,
        0.45,
        random,
        path(OUTLINES.box(w, h, 24), pen(sepia, 1.6)),
        text(`Plate ${at + 1}`, 44, 62, { face: 'antique', size: 24, align: 'left', colour: sepia }),
        planted(plant, w / 2, h - 112, 520, random),
        placed(w / 2, h - 150, rect(-44, -11, 88, 22, tint(COLOURS.tea, 0.8)), -8),
        text(latin, w / 2, h - 58, { face: 'italic', size: 38, colour: sepia }),
      ),
  })),
  ...DEFINITIONS.map(([word, kind, meaning], at): Design => ({
    title: `Definition of ${word}`,
    tags: 'dictionary word quote',
    size: [600, 300],
    draw: (w, h, random) =>
      tornSheet(
        w,
        h,
        at % 2 ? TEARS.ends : TEARS.all,
        at % 3 ? ivory : cream,
        0.35,
        random,
        text(word, 52, 108, { face: 'bold', size: 62, align: 'left' }),
        text(kind, w - 52, 108, { face: 'italic', size: 30, align: 'right' }),
        line(52, 132, w - 52, 132, pen(ink, 1.5)),
        paragraph(
          meaning,
          { x: 52, y: 174, width: w - 104, lines: 3, leading: 36 },
          { face: 'serif', size: 31 },
        ),
      ),
  })),
  ...ADVERTS.map(([icon, name, claim, ground]): Design => ({
    title: `${icon.replace('-', ' ')} advert`,
    tags: 'advertisement newspaper',
    size: [460, 560],
    draw: (w, h, random) =>
      card(
        torn(cornersOf(w, h), [6], random),
        COLOURS[ground],
        0.5,
        random,
        path(OUTLINES.box(w, h, 24), pen(ink, 6)),
        path(OUTLINES.notched(w, h, 36), pen(ink, 1.6)),
        text(name, w / 2, 118, { face: 'circus', size: 52, fit: w - 110 }),
        rule(w / 2, 150, 300, ink),
        engraving(icon, w / 2, 290, 230, ink),
        text(claim, w / 2, 456, { face: 'italic', size: 36, fit: w - 110 }),
        flourish(w / 2, 494, ink, 0.7),
      ),
  })),
  ...RECEIPTS.map(([shop, items]): Design => ({
    title: `${shop} receipt`,
    tags: 'bill shopping',
    size: [380, 560],
    draw: (w, h, random) => {
      const prices = items.map(() => random.whole(8, 48) / 10);
      const row = (item: string, price: number, y: number) =>
        text(item, 30, y, { face: 'typewriter', size: 25, align: 'left' }) +
        text(price.toFixed(2), w - 30, y, { face: 'typewriter', size: 25, align: 'right' });
      return card(
        `M0 10${'l9.5-10l9.5 10'.repeat(20)}V${h - 10}${'l-9.5 10l-9.5-10'.repeat(20)}Z`,
        COLOURS.white,
        0.15,
        random,
        text(shop.toUpperCase(), w / 2, 96, { face: 'gothic', size: 46, tracking: 0.05 }),
        ...[132, 358].map((y) => line(30, y, w - 30, y, dashed(ink, 2, 7))),
        ...items.map((item, at) => row(item, prices[at] ?? 0, 186 + at * 46)),
        row(
          'TOTAL',
          prices.reduce((sum, price) => sum + price),
          408,
        ),
        text('Thank you, call again', w / 2, 492, { face: 'typewriter', size: 24 }),
      );
    },
  })),
]);
