import { PAGE_SIZE } from '@junk-journal/records';

const LARGEST_SIDE = 640;
const MARGIN = 70;
const TILTS = [356, 3, 2, 357, 358, 4, 355];

/** Where one of `count` photos lands, and its long side, so that all lie in view as if dealt by hand. */
export function scatter(
  index: number,
  count: number,
): { x: number; y: number; rotation: number; side: number } {
  const columns = count <= 2 ? 1 : Math.ceil(Math.sqrt((count * 2) / 3));
  const rows = Math.ceil(count / columns);
  const cell = Math.min((PAGE_SIZE.width - 2 * MARGIN) / columns, (PAGE_SIZE.height - 2 * MARGIN) / rows);
  const side = Math.min(LARGEST_SIDE, cell);
  const row = Math.floor(index / columns);
  const inRow = Math.min(columns, count - row * columns);
  const stagger = count === 2 ? (row - 0.5) * side * 0.35 : 0;
  return {
    x: PAGE_SIZE.width / 2 + ((index % columns) - (inRow - 1) / 2) * side + stagger,
    y: PAGE_SIZE.height / 2 + (row - (rows - 1) / 2) * side * 0.95,
    rotation: count === 1 ? 0 : (TILTS[index % TILTS.length] ?? 0),
    side,
  };
}
