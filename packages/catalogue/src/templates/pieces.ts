import {
  PAGE_SIZE,
  type ElementContent,
  type PictureEdge,
  type ShapePayload,
  type ShapeType,
} from '@junk-journal/records';
import { STARTER_ASSETS } from '../starter';

/** Left, top, width and height, in page units. */
export type Rect = readonly [number, number, number, number];

export type Piece = ElementContent & { x: number; y: number; rotation: number; locked: boolean };
/** Bottom first, nested as convenient. */
export type Pieces = Piece | readonly Pieces[];

export function placed(
  content: ElementContent,
  [left, top, width, height]: Rect,
  turn = 0,
  locked = true,
): Piece {
  return { ...content, x: left + width / 2, y: top + height / 2, rotation: (turn + 360) % 360, locked };
}

const sizeOf = ([, , width, height]: Rect) => ({ width, height });

export const inset = ([left, top, width, height]: Rect, by: number, topBy = by): Rect => [
  left + by,
  top + topBy,
  width - 2 * by,
  height - topBy - by,
];

/** Equal cells, row by row. */
export function cells([left, top, width, height]: Rect, columns: number, rows: number, gap = 0): Rect[] {
  const [across, down] = [(width + gap) / columns, (height + gap) / rows];
  return Array.from({ length: columns * rows }, (_, cell) => [
    left + (cell % columns) * across,
    top + Math.floor(cell / columns) * down,
    across - gap,
    down - gap,
  ]);
}

export type ShapeLook = Partial<Omit<ShapePayload, 'shapeType' | 'width' | 'height'>> & { turn?: number };

export function shape(shapeType: ShapeType, rect: Rect, { turn, ...look }: ShapeLook): Piece {
  const payload = {
    shapeType,
    ...sizeOf(rect),
    fill: null,
    borderColour: '#000000',
    borderWidth: 0,
    ...look,
  };
  return placed({ kind: 'shape', payload }, rect, turn);
}

/** An empty place for a photo. */
export const slot = (rect: Rect, edge: PictureEdge = 'plain', turn = 0): Piece =>
  placed(
    { kind: 'image', payload: { ...sizeOf(rect), edge, seed: Math.round(Math.abs(rect[0] + rect[1])) } },
    rect,
    turn,
  );

/** Only the starter set is used, so that every built-in template works offline. */
function starter(slug: string) {
  const asset = STARTER_ASSETS.find(({ fileKey }) => fileKey === slug);
  if (!asset) throw new Error(`${slug} is not in the starter set`);
  return asset;
}

function art(slug: string, x: number, y: number, width: number, turn: number, locked: boolean): Piece {
  const asset = starter(slug);
  const height = Math.round((width * asset.height) / asset.width);
  const content = { kind: 'sticker', payload: { assetId: asset.id, width, height } } as const;
  return placed(content, [x - width / 2, y - height / 2, width, height], turn, locked);
}

/** Decoration, centred on x and y, and free to be moved. */
export const sticker = (slug: string, x: number, y: number, width: number, turn = 0): Piece =>
  art(slug, x, y, width, turn, false);

/** Art that other things lie on, so it starts locked. */
export const ground = (slug: string, x: number, y: number, width: number, turn = 0): Piece =>
  art(slug, x, y, width, turn, true);

export const backdrop = (slug: string): Piece =>
  placed({ kind: 'image', payload: { assetId: starter(slug).id, ...PAGE_SIZE } }, [
    0,
    0,
    PAGE_SIZE.width,
    PAGE_SIZE.height,
  ]);
