/** Colours for pages and covers, each under the name that a screen reader says. */
export const COLOUR_PALETTES = {
  Inks: {
    'Black ink': '#2f2a26',
    Sepia: '#6b4a32',
    Navy: '#27406b',
    Teal: '#1f7a78',
    Forest: '#356145',
    Crimson: '#b3303b',
    Plum: '#6d3b69',
  },
  Pastels: {
    Blush: '#f8cfd6',
    Peach: '#fbd7b8',
    Butter: '#faeeae',
    Mint: '#c9ebd5',
    Sky: '#c6e0f4',
    Lavender: '#dbd0f0',
    Mist: '#dfe3e6',
  },
  Vintage: {
    'Dusty rose': '#c98b8b',
    Terracotta: '#c4673f',
    Mustard: '#d4a437',
    Olive: '#86853f',
    Sage: '#9aaf8f',
    Denim: '#62819f',
    Mauve: '#9a7f9b',
  },
  Brights: {
    Poppy: '#ef4a3c',
    Tangerine: '#ff9330',
    Lemon: '#ffe03d',
    Lime: '#8fd94a',
    Lagoon: '#25b9d6',
    Violet: '#8560e6',
    Bubblegum: '#ff7ab3',
  },
  Papers: {
    White: '#ffffff',
    Cream: '#fdfaf3',
    Parchment: '#f1e4c6',
    Linen: '#cfc6b4',
    Kraft: '#c9a574',
    Slate: '#3d4a4d',
    Midnight: '#1d2233',
  },
} as const;

export const PALETTE_LENGTH = 7;

export type PaletteName = keyof typeof COLOUR_PALETTES;

export const PALETTE_NAMES = Object.keys(COLOUR_PALETTES) as PaletteName[];

export const coloursIn = (palette: PaletteName): string[] => Object.values(COLOUR_PALETTES[palette]);

const NAMES = new Map<string, string>(
  PALETTE_NAMES.flatMap((palette) =>
    Object.entries(COLOUR_PALETTES[palette]).map(([name, colour]) => [colour, name] as const),
  ),
);

export const colourName = (colour: string): string => NAMES.get(colour.toLowerCase()) ?? colour;
