import type { Background } from '@junk-journal/records';
import { DEFAULT_PAPER } from '@junk-journal/rules';
import { colord } from 'colord';

/** Lines that show on a paper without shouting. */
function quietLinesOn(paper: string): string {
  if (paper === DEFAULT_PAPER.colour) return DEFAULT_PAPER.lineColour;
  const colour = colord(paper);
  return (colour.isDark() ? colour.lighten(0.16) : colour.darken(0.18).desaturate(0.3)).toHex();
}

/** The paper with a change. Its lines follow its colour, until the user gives them one of their own. */
export function repapered(paper: Background, change: Partial<Background>): Background {
  const follows = change.colour !== undefined && paper.lineColour === quietLinesOn(paper.colour);
  const next = { ...paper, ...change };
  return follows ? { ...next, lineColour: quietLinesOn(next.colour) } : next;
}
