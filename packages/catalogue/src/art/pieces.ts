import { backdrops } from './families/backdrops';
import { dates } from './families/dates';
import { doodles } from './families/doodles';
import { envelopes } from './families/envelopes';
import { fasteners } from './families/fasteners';
import { frames } from './families/frames';
import { labels } from './families/labels';
import { lace } from './families/lace';
import { letters } from './families/letters';
import { maps } from './families/maps';
import { milestones } from './families/milestones';
import { paint } from './families/paint';
import { papers } from './families/papers';
import { patternedPapers } from './families/patterned-papers';
import { pictureStickers } from './families/picture-stickers';
import { planner } from './families/planner';
import { postage } from './families/postage';
import { postmarks } from './families/postmarks';
import { pressedFlowers } from './families/pressed-flowers';
import { printedMatter } from './families/printed-matter';
import { rubberStamps } from './families/rubber-stamps';
import { scraps } from './families/scraps';
import { seals } from './families/seals';
import { sewing } from './families/sewing';
import { tags } from './families/tags';
import { tapes } from './families/tape';
import { textures } from './families/textures';
import { tickets } from './families/tickets';
import { words } from './families/words';
import type { Piece } from './piece';

export const FAMILIES: Record<string, readonly Piece[]> = {
  backdrops,
  dates,
  doodles,
  envelopes,
  fasteners,
  frames,
  labels,
  lace,
  letters,
  maps,
  milestones,
  paint,
  papers,
  patternedPapers,
  pictureStickers,
  planner,
  postage,
  postmarks,
  pressedFlowers,
  printedMatter,
  rubberStamps,
  scraps,
  seals,
  sewing,
  tags,
  tapes,
  textures,
  tickets,
  words,
};
