import type { FontName } from '@junk-journal/records';

export interface Theme {
  paper: string;
  ink: string;
  accent: string;
  /** Panels. */
  tint: string;
  /** Rules, boxes and the paper's own dots. */
  line: string;
  display: FontName;
  heading: FontName;
  /** For small figures, where the heading's own are hard to read. */
  figures?: FontName;
  hand: FontName;
}

export const THEMES = {
  sage: {
    paper: '#fbf9f1',
    ink: '#33402f',
    accent: '#5b7f55',
    tint: '#e6eedd',
    line: '#b9c6ae',
    display: 'caveat',
    heading: 'im-fell-english-sc',
    figures: 'eb-garamond',
    hand: 'caveat',
  },
  rose: {
    paper: '#fff8f5',
    ink: '#51333a',
    accent: '#b5546a',
    tint: '#fbe4e3',
    line: '#e2bcbc',
    display: 'great-vibes',
    heading: 'eb-garamond',
    hand: 'caveat',
  },
  ink: {
    paper: '#fcfcfa',
    ink: '#22252b',
    accent: '#c2452d',
    tint: '#f0efea',
    line: '#c4c4be',
    display: 'permanent-marker',
    heading: 'share-tech-mono',
    hand: 'patrick-hand',
  },
  honey: {
    paper: '#fffaeb',
    ink: '#4a3715',
    accent: '#b0740f',
    tint: '#fcedc2',
    line: '#dfc890',
    display: 'patrick-hand',
    heading: 'patrick-hand',
    hand: 'caveat',
  },
  sea: {
    paper: '#f7fafb',
    ink: '#22384a',
    accent: '#2f6f94',
    tint: '#dfecf3',
    line: '#b0c8d6',
    display: 'eb-garamond',
    heading: 'special-elite',
    hand: 'patrick-hand',
  },
  lilac: {
    paper: '#fbf9fe',
    ink: '#3b3252',
    accent: '#7a62ad',
    tint: '#ece5f7',
    line: '#c9bede',
    display: 'caveat',
    heading: 'patrick-hand',
    hand: 'patrick-hand',
  },
  attic: {
    paper: '#f4ead3',
    ink: '#43301c',
    accent: '#8e3b2a',
    tint: '#fbf5e4',
    line: '#bda57c',
    display: 'im-fell-english-sc',
    heading: 'special-elite',
    hand: 'la-belle-aurore',
  },
  night: {
    paper: '#232c45',
    ink: '#f4eedd',
    accent: '#f0c869',
    tint: '#303b5a',
    line: '#5d6a8f',
    display: 'great-vibes',
    heading: 'im-fell-english-sc',
    figures: 'eb-garamond',
    hand: 'caveat',
  },
} as const satisfies Record<string, Theme>;

export type ThemeName = keyof typeof THEMES;
