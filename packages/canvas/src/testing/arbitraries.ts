import type { PageElement } from '@junk-journal/records';
import { freshElement } from '@junk-journal/rules';
import fc from 'fast-check';

export const SEEDED = { seed: 2027, numRuns: 200 };

let made = 0;
export const nextId = (): string => `00000000-0000-4000-8000-${String(++made).padStart(12, '0')}`;
export const PAGE_ID = nextId();

export function block(
  fields: Partial<Omit<PageElement, 'kind' | 'payload'>> = {},
  width = 300,
  height = 200,
) {
  const payload = {
    shapeType: 'rectangle',
    width,
    height,
    fill: '#ff0000',
    borderColour: '#000000',
    borderWidth: 0,
  } as const;
  return freshElement({ kind: 'shape', payload }, { id: nextId(), pageId: PAGE_ID, z: made, ...fields });
}

export const between = (min: number, max: number) => fc.integer({ min, max });

export const anyBlock = fc
  .record({
    x: between(0, 1080),
    y: between(0, 1440),
    z: between(0, 6),
    rotation: between(0, 359),
    scale: between(1, 30).map((tenths) => tenths / 10),
    flipped: fc.boolean(),
    width: between(12, 900),
    height: between(12, 900),
  })
  .map(({ width, height, ...fields }) => block(fields, width, height));
