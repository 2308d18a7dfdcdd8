import { overlapOfBoxes, unionOfBoxes, type Box } from '../geometry/box';
import { polylinePath } from '../geometry/path-data';
import type { InkStyle } from './brush';
import { coatContours, type InkPiece, type InkTrail } from './ink-trail';
import { BRUSH_RECIPES } from './recipes';

const placed = ({ origin }: InkTrail, box: Box): Box => ({
  ...box,
  x: box.x + origin.x,
  y: box.y + origin.y,
});

interface Shown {
  pieces: InkPiece[];
  progress: number;
  tipBounds: Box;
}

const shownNow = (trail: InkTrail): Shown => ({
  pieces: trail.pieces(),
  progress: trail.progress,
  tipBounds: trail.boundsSince(trail.progress),
});

/** Remembers what of some growing pen-downs is on screen, so that only what changed is painted again. */
export class ShownInk {
  private shown = new Map<InkTrail, Shown>();

  /** The area that differs from the last call, or null. */
  update(trails: readonly InkTrail[]): Box | null {
    const before = this.shown;
    this.shown = new Map(trails.map((trail) => [trail, shownNow(trail)]));
    const changed = [...new Set([...before.keys(), ...trails])].flatMap((trail) => {
      const [was, is] = [before.get(trail), this.shown.get(trail)];
      if (was?.pieces.at(-1) === is?.pieces.at(-1)) return [];
      const boxes = [...(was ? [was.tipBounds] : []), trail.boundsSince(was && is ? was.progress : 0)];
      return boxes.map((box) => placed(trail, box));
    });
    return changed.length ? unionOfBoxes(changed) : null;
  }

  /** Each pen-down that touches an area, with the pieces that do. */
  within(area: Box): { trail: InkTrail; pieces: InkPiece[] }[] {
    return Array.from(this.shown, ([trail, { pieces }]) => ({
      trail,
      pieces: pieces.filter(({ bounds }) => overlapOfBoxes(placed(trail, bounds), area)),
    })).filter(({ pieces }) => pieces.length);
  }
}

const pathData = new WeakMap<InkPiece, string>();

function pathDataOf(piece: InkPiece): string {
  const data = pathData.get(piece) ?? coatContours([piece], 0).map(polylinePath).join('');
  pathData.set(piece, data);
  return data;
}

/** SVG path data for some pieces of a plain brush's pen-down, relative to the trail's origin. */
export const plainInkPath = (pieces: readonly InkPiece[]): string => pieces.map(pathDataOf).join('');

/** How those paths are drawn. The opacity is for their group, so that they do not darken where they meet. */
export function plainInkLook({ brush, colour, size, opacity }: Omit<InkStyle, 'seed'>) {
  const { lineWidth, alpha = 1 } = BRUSH_RECIPES[brush].coats[0] ?? {};
  return {
    opacity: alpha * opacity,
    fill: lineWidth ? 'none' : colour,
    stroke: lineWidth ? colour : 'none',
    strokeWidth: (lineWidth ?? 0) * size,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}
