import type { Point, Size } from '@junk-journal/canvas';
import { PAGE_SIZE, type Cover } from '@junk-journal/records';
import { bookbinding } from '@/theme';

export const pageHeightFor = (width: number): number => (width * PAGE_SIZE.height) / PAGE_SIZE.width;

/** Square at the spine and rounded at the fore edge. */
export const coverCorners = (width: number) => ({
  borderTopLeftRadius: width * 0.02,
  borderBottomLeftRadius: width * 0.02,
  borderTopRightRadius: width * 0.06,
  borderBottomRightRadius: width * 0.06,
});

/**
 * The ends of a gradient, as fractions of a box, for an angle clockwise from straight up.
 * The line is long enough for the two stops to fall exactly on opposite corners, as in CSS.
 */
export function gradientEnds(angle: number, { width, height }: Size): { start: Point; end: Point } {
  const radians = (angle * Math.PI) / 180;
  const [across, down] = [Math.sin(radians), -Math.cos(radians)];
  const reach = (Math.abs(width * across) + Math.abs(height * down)) / 2;
  const [x, y] = [(across * reach) / width, (down * reach) / height];
  return { start: { x: 0.5 - x, y: 0.5 - y }, end: { x: 0.5 + x, y: 0.5 + y } };
}

/** The colour of the boards that show around an open book's pages. */
export function boardColourOf({ coverType, coverColour, coverGradient }: Cover): string {
  return (
    { colour: coverColour, gradient: coverGradient?.stops[1], image: null }[coverType] ?? bookbinding.board
  );
}
