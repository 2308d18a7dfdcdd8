import {
  boxAround,
  cutOut,
  isOpaque,
  overlapOfBoxes,
  scaleSize,
  splitSheet,
  withScrapEdge,
  type Box,
  type Cut,
  type ScrapEdge,
} from '@junk-journal/canvas';
import type { ElementContent } from '@junk-journal/records';
import { encodePatch, readPatch, WHOLE } from '@/lib/patches';
import { deviceStore } from '@/stores/account';

export interface Recipe {
  /** In shares of the picture's size. */
  crop: Box;
  cut: Cut;
  edge: ScrapEdge;
}

/** About as large as a page is exported at 1x, and few enough pixels to cut in a moment on a phone. */
const SCRAP_EDGE = 1400;
/** In page units: a scrap's long side, and that of the sheet which stickers are split from. */
const SCRAP_SIDE = 600;
const SHEET_SIDE = 1400;

export const seedOf = (imageKey: string): number => parseInt(imageKey.slice(0, 6), 16);

/** Crops to a traced outline first, so that a small thing in a large photo keeps its detail. */
function closedIn(recipe: Recipe): Recipe {
  const { crop, cut } = recipe;
  const box = cut.by === 'tracing' && overlapOfBoxes(boxAround(cut.outline), WHOLE);
  if (!box) return recipe;
  const outline = cut.outline.map(({ x, y }) => ({
    x: (x - box.x) / box.width,
    y: (y - box.y) / box.height,
  }));
  return {
    ...recipe,
    cut: { by: 'tracing', outline },
    crop: {
      x: crop.x + box.x * crop.width,
      y: crop.y + box.y * crop.height,
      width: box.width * crop.width,
      height: box.height * crop.height,
    },
  };
}

/** Cuts at full size and keeps the pictures on the device: one, or with `split` each sticker of a sheet. */
export async function makeScraps(
  imageKey: string,
  recipe: Recipe,
  { split }: { split: boolean },
): Promise<ElementContent[]> {
  const { pictures } = deviceStore();
  const { crop, cut, edge } = closedIn(recipe);
  const whole = cutOut(await readPatch({ imageKey }, crop, SCRAP_EDGE), cut);
  if (!whole) throw new Error('Nothing is left of the picture. Lower the tolerance, or trace it again.');
  const unitsPerPixel = (split ? SHEET_SIDE : SCRAP_SIDE) / Math.max(whole.width, whole.height);
  const contents: ElementContent[] = [];
  for (const piece of split ? splitSheet(whole) : [whole]) {
    const scrap = withScrapEdge(piece, edge, seedOf(imageKey));
    const payload = {
      imageKey: await pictures.keep(await encodePatch(scrap)),
      ...scaleSize(scrap, unitsPerPixel),
    };
    contents.push({ kind: isOpaque(scrap) ? 'image' : 'sticker', payload });
  }
  return contents;
}
