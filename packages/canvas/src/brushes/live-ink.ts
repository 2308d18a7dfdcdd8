import { overlapOfBoxes, unionOfBoxes, type Box } from '../geometry/box';
import { coatPath, type InkPiece, type InkTrail } from './ink-trail';
import { BRUSH_RECIPES } from './recipes';

const placed = ({ origin }: InkTrail, { bounds }: InkPiece): Box => ({
  ...bounds,
  x: bounds.x + origin.x,
  y: bounds.y + origin.y,
});

/** Remembers what of some growing pen-downs is on screen, so that only what changed is painted again. */
export class ShownInk {
  private pieces = new Map<InkTrail, InkPiece[]>();

  /** The area that differs from the last call, or null. */
  update(trails: readonly InkTrail[]): Box | null {
    const before = this.pieces;
    this.pieces = new Map(trails.map((trail) => [trail, trail.pieces()]));
    const changed = [...new Set([...before.keys(), ...trails])].flatMap((trail) => {
      const [was, is] = [before.get(trail) ?? [], this.pieces.get(trail) ?? []];
      return [
        ...was.filter((piece, at) => piece !== is[at]),
        ...is.filter((piece, at) => piece !== was[at]),
      ].map((piece) => placed(trail, piece));
    });
    return changed.length ? unionOfBoxes(changed) : null;
  }

  /** Each pen-down that touches an area, with the pieces that do. */
  within(area: Box): { trail: InkTrail; pieces: InkPiece[] }[] {
    return Array.from(this.pieces, ([trail, pieces]) => ({
      trail,
      pieces: pieces.filter((piece) => overlapOfBoxes(placed(trail, piece), area)),
    })).filter(({ pieces }) => pieces.length);
  }
}

/** The attributes of an SVG path that draws a plain brush's pen-down, once moved to the trail's origin. */
export function plainInkAttributes(trail: InkTrail) {
  const { brush, colour, size, opacity } = trail.style;
  const { lineWidth, alpha = 1 } = BRUSH_RECIPES[brush].coats[0] ?? {};
  return {
    d: coatPath(trail.pieces()),
    fill: lineWidth ? 'none' : colour,
    fillOpacity: alpha * opacity,
    stroke: lineWidth ? colour : 'none',
    strokeOpacity: alpha * opacity,
    strokeWidth: (lineWidth ?? 0) * size,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}
