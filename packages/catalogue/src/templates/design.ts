import type { Background, TemplatePage } from '@junk-journal/records';
import { derivedId, freshElement, Z_STEP } from '@junk-journal/rules';
import { kitFor, type Kit } from './kit';
import type { Piece, Pieces } from './pieces';
import { THEMES, type ThemeName } from './themes';

export interface Design {
  title: string;
  theme: ThemeName;
  paper?: Background['type'];
  premium?: boolean;
  /** Bottom first. */
  draw(kit: Kit): Pieces;
}

/** By slug. A slug names its template for good, since users' choices point to it. */
export type Designs = Record<string, Design>;

const flattened = (pieces: Pieces): Piece[] => ('kind' in pieces ? [pieces] : pieces.flatMap(flattened));

export function pageOf(design: Design, templateId: string): TemplatePage {
  const theme = THEMES[design.theme];
  return {
    background: {
      type: design.paper ?? 'solid',
      colour: theme.paper,
      spacing: 45,
      lineColour: design.paper === 'grid' ? theme.tint : theme.line,
    },
    elements: flattened(design.draw(kitFor(theme))).map((piece, place) => {
      const { x, y, rotation, locked } = piece;
      const id = derivedId(templateId, String(place));
      return freshElement(piece, { id, pageId: templateId, x, y, rotation, locked, z: (place + 1) * Z_STEP });
    }),
  };
}
