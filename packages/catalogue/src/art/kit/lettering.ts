import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { COLOURS } from './palette';
import { once, packageFile } from './sources';
import { placed, tag } from './svg';

const face = (file: string) =>
  once(() => create(readFileSync(packageFile(`@expo-google-fonts/${file}.ttf`))) as Font);

const FACES = {
  serif: face('eb-garamond/400Regular/EBGaramond_400Regular'),
  italic: face('eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic'),
  bold: face('eb-garamond/700Bold/EBGaramond_700Bold'),
  antique: face('im-fell-english-sc/400Regular/IMFellEnglishSC_400Regular'),
  poster: face('abril-fatface/400Regular/AbrilFatface_400Regular'),
  gothic: face('oswald/600SemiBold/Oswald_600SemiBold'),
  circus: face('rye/400Regular/Rye_400Regular'),
  blackletter: face('unifrakturmaguntia/400Regular/UnifrakturMaguntia_400Regular'),
  typewriter: face('special-elite/400Regular/SpecialElite_400Regular'),
  script: face('great-vibes/400Regular/GreatVibes_400Regular'),
  quill: face('la-belle-aurore/400Regular/LaBelleAurore_400Regular'),
  hand: face('caveat/700Bold/Caveat_700Bold'),
};

export type Face = keyof typeof FACES;

export interface Type {
  face: Face;
  size: number;
  colour?: string;
  /** Extra room between letters, in ems. */
  tracking?: number;
  align?: 'left' | 'centre' | 'right';
  /** The words shrink to fit this width. */
  fit?: number;
}

// Letters become outlines, so that the fonts installed on a server make no difference.
function setLine(words: string, { face, size, tracking = 0 }: Type) {
  const font = FACES[face]();
  const scale = size / font.unitsPerEm;
  const run = font.layout(words);
  let width = 0;
  const letters = run.glyphs.map((glyph, at) => {
    const advance = (run.positions[at]?.xAdvance ?? 0) * scale;
    const start = width;
    width += advance + tracking * size;
    const draw = (x: number) =>
      tag('path', { d: glyph.path.toSVG(), transform: `matrix(${scale} 0 0 ${-scale} ${x} 0)` });
    return { start, advance, draw };
  });
  return { letters, width: width - tracking * size };
}

const inked = ({ colour = COLOURS.ink }: Type, parts: string[]) => tag('g', { fill: colour }, ...parts);

/** One line on the baseline `y`, centred on `x` unless aligned otherwise. */
export function text(words: string, x: number, y: number, type: Type): string {
  const { letters, width } = setLine(words, type);
  const shift = width * { left: 0, centre: 0.5, right: 1 }[type.align ?? 'centre'];
  const drawn = letters.map(({ start, draw }) => draw(start - shift));
  return placed(x, y, inked(type, drawn), 0, Math.min(1, (type.fit ?? width) / width || 1));
}

/** One line whose ink is centred on the point, whatever its ascenders and descenders. */
export function centredText(words: string, x: number, y: number, type: Type): string {
  const font = FACES[type.face]();
  const { minY, maxY } = font.layout(words).bbox;
  const shrink = Math.min(1, (type.fit ?? Infinity) / setLine(words, type).width);
  return text(words, x, y + ((minY + maxY) / 2 / font.unitsPerEm) * type.size * shrink, type);
}

/** Around the origin: over the top, or along the bottom when `radius` is negative. */
export function arcText(words: string, radius: number, type: Type): string {
  const shrink = Math.min(1, (type.fit ?? Infinity) / setLine(words, type).width);
  const { letters, width } = setLine(words, { ...type, size: type.size * shrink });
  const drawn = letters.map(({ start, advance, draw }) =>
    placed(
      0,
      0,
      placed(0, -radius, draw(-advance / 2)),
      ((start + advance / 2 - width / 2) / radius) * (180 / Math.PI),
    ),
  );
  return inked(type, drawn);
}

/** Fills the column from its first baseline `y` with up to `lines` lines, ranged left. */
export function paragraph(
  prose: string,
  { x, y, width, lines, leading }: Record<'x' | 'y' | 'width' | 'lines' | 'leading', number>,
  type: Type,
): string {
  const words = prose.split(' ');
  const space = setLine(' ', type).width;
  const drawn: string[] = [];
  let [row, used] = [0, 0];
  for (const word of words) {
    const set = setLine(word, type);
    if (used > 0 && used + set.width > width) [row, used] = [row + 1, 0];
    if (row >= lines) break;
    drawn.push(
      placed(x + used, y + row * leading, set.letters.map(({ start, draw }) => draw(start)).join('')),
    );
    used += set.width + space;
  }
  return inked(type, drawn);
}
