import type { CategoryId } from '../categories';
import type { Random } from './kit/random';
import { placed } from './kit/svg';

export type Size = readonly [width: number, height: number];

export const PAGE: Size = [1080, 1440];

/** SVG markup for a box of the given size. All chance comes from `random`, so a picture never changes. */
export type Draw = (width: number, height: number, random: Random) => string;

export interface Design {
  title: string;
  /** Search words, separated by spaces. */
  tags?: string;
  size: Size;
  draw: Draw;
  /** Stands in for the title in the slug. */
  key?: string;
  milestone?: number;
  /** Set on members of a set, such as an alphabet, which is no use with gaps. Otherwise the id decides. */
  premium?: boolean;
}

/** A design that is drawn about the middle of its box. */
export const centred = (
  title: string,
  tags: string,
  size: Size,
  draw: (random: Random) => string,
): Design => ({
  title,
  tags,
  size,
  draw: (w, h, random) => placed(w / 2, h / 2, draw(random)),
});

interface Family {
  category: CategoryId;
  /** Follows each title in the asset's name: "Gingham rose" becomes "Gingham rose tape". */
  noun?: string;
  tags: string;
  /** Ink and paint lie in the page and cast no shadow. */
  flat?: boolean;
}

export interface Piece
  extends Pick<Design, 'size' | 'draw' | 'milestone' | 'premium'>, Pick<Family, 'category' | 'flat'> {
  slug: string;
  name: string;
  tags: string[];
}

const kebab = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

export const family = ({ category, noun, tags, flat }: Family, designs: Design[]): Piece[] =>
  designs.map(({ title, key, tags: ownTags = '', ...design }) => {
    const name = [title, noun].filter(Boolean).join(' ');
    return {
      ...design,
      category,
      flat,
      slug: `${category}/${kebab(key ?? title)}`,
      name: name.charAt(0).toUpperCase() + name.slice(1),
      tags: [...new Set(`${tags} ${ownTags}`.toLowerCase().split(' ').filter(Boolean))],
    };
  });
