import type { Point } from '../geometry/box';
import { masked, type Patch } from './patch';

const LINES_PER_ROW = 4;

interface Crossing {
  x: number;
  turn: number;
}

function crossingsOf(outline: readonly Point[], { width, height }: Patch): Crossing[][] {
  const lineCount = height * LINES_PER_ROW;
  const lines = Array.from({ length: lineCount }, (): Crossing[] => []);
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    const [start, end] = [from.y * lineCount - 0.5, to.y * lineCount - 0.5];
    const last = Math.min(lineCount, Math.max(start, end));
    for (let line = Math.max(0, Math.ceil(Math.min(start, end))); line < last; line++) {
      const share = from.x + ((to.x - from.x) * (line - start)) / (end - start);
      lines[line]?.push({ x: Math.min(1, Math.max(0, share)) * width, turn: Math.sign(end - start) });
    }
  });
  return lines;
}

/**
 * Keeps what an outline, in shares of the picture's width and height, goes round. It closes itself, and a part
 * that is circled twice stays, since fingers overshoot.
 */
export function lassoed(patch: Patch, outline: readonly Point[]): Patch {
  const { width, height } = patch;
  const lines = crossingsOf(outline, patch);
  const cover = new Uint8Array(width * height);
  // The change in cover from each pixel to the next, so that a span costs the same however long it is.
  const steps = new Float32Array(width + 2);
  const step = (x: number, by: number) => {
    const pixel = Math.floor(x);
    steps[pixel] = (steps[pixel] as number) + by * (pixel + 1 - x);
    steps[pixel + 1] = (steps[pixel + 1] as number) + by * (x - pixel);
  };
  for (let y = 0; y < height; y++) {
    steps.fill(0);
    for (const crossings of lines.slice(y * LINES_PER_ROW, (y + 1) * LINES_PER_ROW)) {
      let winding = 0;
      for (const { x, turn } of crossings.sort((a, b) => a.x - b.x)) {
        if (winding === 0) step(x, 1);
        winding += turn;
        if (winding === 0) step(x, -1);
      }
    }
    for (let x = 0, covered = 0; x < width; x++) {
      covered += steps[x] as number;
      cover[y * width + x] = (covered / LINES_PER_ROW) * 255 + 0.5;
    }
  }
  return masked(patch, cover);
}
