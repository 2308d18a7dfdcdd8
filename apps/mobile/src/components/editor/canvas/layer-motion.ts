import { boxCentre, localToPage, pageToLocal, placementOf, type Point } from '@junk-journal/canvas';
import type { Placement } from '@junk-journal/records';
import type { Live } from './live';
import type { Layer } from './scene-painter';

/** The little of a layer that its motion needs, since all of it is copied to the UI thread. */
export interface LayerAnchor {
  id: string;
  painted: Placement;
  centre: Point;
  placements: Live['placements'];
}

/** Null for a layer at rest, which then takes no part in a gesture. */
export function anchorOf(
  { elements: [first], lifted, flat }: Layer,
  placements: Live['placements'],
): LayerAnchor | null {
  return lifted && first
    ? { id: first.id, painted: placementOf(first), centre: boxCentre(flat.region), placements }
    : null;
}

/** How a layer must move, about its centre, from where it was painted to where its elements are now. */
export function layerMotion(anchor: LayerAnchor | null) {
  'worklet';
  const now = anchor?.placements.get()[anchor.id];
  if (!anchor || !now) return { x: 0, y: 0, radians: 0, scaleX: 1, scaleY: 1 };
  const { painted, centre } = anchor;
  const moved = localToPage(now, pageToLocal(painted, centre));
  const mirror = now.flipped === painted.flipped ? 1 : -1;
  const scale = now.scale / painted.scale;
  return {
    x: moved.x - centre.x,
    y: moved.y - centre.y,
    radians: ((now.rotation - mirror * painted.rotation) * Math.PI) / 180,
    scaleX: mirror * scale,
    scaleY: scale,
  };
}
