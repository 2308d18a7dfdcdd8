import { freshElement } from '@junk-journal/rules';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { withShownPhotos } from './shown-photos';

const red = (x, y, width, height) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="red"/>`;
const GREEN = '<rect width="200" height="100" fill="lime"/>';
const photo = (payload, fields) => ({
  pages: [
    {
      elements: [
        freshElement(
          { kind: 'image', payload: { width: 400, height: 400, imageKey: 'whole', ...payload } },
          { id: 'photo', pageId: 'page', ...fields },
        ),
      ],
    },
  ],
});

it.each([
  ['a crop', GREEN + red(100, 0, 100, 100), photo({ crop: { x: 0, y: 0, width: 0.5, height: 1 } })],
  ['the frame’s shape', GREEN + red(0, 0, 50, 100), photo({})],
  ['a round edge', GREEN + red(50, 0, 10, 10), photo({ edge: 'circle' })],
  [
    'a cut-out’s round edge',
    '<circle cx="100" cy="50" r="40" fill="lime"/>' + red(50, 0, 10, 10),
    photo({ edge: 'circle' }),
  ],
  ['the edge of the page', GREEN + red(102, 0, 98, 100), photo({}, { x: 0, flipped: true })],
  ['a cover', GREEN + red(0, 0, 60, 100), { cover: { coverImageKey: 'whole' }, pages: [] }],
])('publishes nothing that %s hides', async (_, markup, content) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="200" height="100">${markup}</svg>`;
  const kept = [];
  const shown = await withShownPhotos(content, {
    read: () => sharp(Buffer.from(svg)).png().toBuffer(),
    keep: async (bytes) => `cut-${kept.push(bytes)}`,
  });
  expect(JSON.stringify(shown)).toContain('cut-1');
  expect(JSON.stringify(shown)).not.toMatch(/whole|crop/);
  // Alpha is ignored, since a clear pixel can still hold its colour.
  const pixels = await sharp(kept[0]).removeAlpha().raw().toBuffer();
  const leads = Array.from({ length: pixels.length / 3 }, (__, at) => pixels[3 * at] - pixels[3 * at + 1]);
  expect(leads.filter((lead) => lead > 20)).toEqual([]);
  expect(leads.filter((lead) => lead < -200).length / leads.length).toBeGreaterThan(0.45);
});
