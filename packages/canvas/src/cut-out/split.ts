import { distancesTo } from './distance';
import { islandsOf, withoutSpecks, type Island } from './islands';
import { alphaOf, longSide, masked, reframed, trimmed, type Patch } from './patch';

export const MAX_SHEET_STICKERS = 200;

/** Parts nearer each other than twice this share of the sheet are one sticker: an i and its dot. */
const REACH = 0.004;
/** Fainter pixels are shadow or noise, which would join neighbours. */
const VISIBLE = 40;

/** The stickers' islands in reading order: by rows, each from the left. */
function findStickers(sheet: Patch): { stickers: Island[]; labels: Int32Array } {
  const cover = alphaOf(sheet).map((alpha) => (alpha >= VISIBLE ? 255 : 0));
  const distances = distancesTo('solid', cover, sheet);
  const reach = Math.max(1, longSide(sheet) * REACH);
  for (let at = 0; at < cover.length; at++) if ((distances[at] as number) <= reach) cover[at] = 255;
  const { islands, labels } = islandsOf(cover, sheet, 1);

  const rows: { floor: number; members: Island[] }[] = [];
  for (const island of withoutSpecks(islands)) {
    const row = rows.at(-1);
    if (row && island.y < row.floor) row.members.push(island);
    else rows.push({ floor: island.y + island.height * 0.75, members: [island] });
  }
  return { stickers: rows.flatMap(({ members }) => members.sort((a, b) => a.x - b.x)), labels };
}

export const countStickers = (sheet: Patch): number => findStickers(sheet).stickers.length;

/** Each sticker of a sheet with a clear ground, without any part of a neighbour that reaches into its box. */
export function splitSheet(sheet: Patch): Patch[] {
  const { stickers, labels } = findStickers(sheet);
  if (stickers.length > MAX_SHEET_STICKERS) {
    throw new Error(`A sheet can have up to ${MAX_SHEET_STICKERS} stickers. Crop it to a part first.`);
  }
  return stickers.flatMap(({ label, x, y, width, height }) => {
    const cover = new Uint8Array(width * height);
    for (let row = 0, at = 0; row < height; row++) {
      const first = (y + row) * sheet.width + x;
      for (let column = 0; column < width; column++, at++)
        if (labels[first + column] === label) cover[at] = 255;
    }
    return trimmed(masked(reframed(sheet, { x: sheet.x + x, y: sheet.y + y, width, height }), cover)) ?? [];
  });
}
