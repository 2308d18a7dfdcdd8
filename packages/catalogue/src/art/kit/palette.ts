/** Faded colours that sit well together on any page. */
export const COLOURS = {
  white: '#fbf8f0',
  ivory: '#f6efdd',
  cream: '#efe2c2',
  manila: '#e5cc98',
  tea: '#d8bb8b',
  kraft: '#b98f5f',
  sepia: '#6b4a2e',
  ink: '#33291f',
  charcoal: '#35353a',
  grey: '#b4b0a6',
  blush: '#ecc8bf',
  rose: '#cf8a8a',
  red: '#b23f36',
  wine: '#762f3a',
  peach: '#eeb792',
  rust: '#b6633a',
  butter: '#f1dd96',
  mustard: '#d2a23f',
  gold: '#b8913f',
  mint: '#c3dbc5',
  sage: '#9cad8a',
  olive: '#767d45',
  forest: '#37594a',
  teal: '#45817f',
  sky: '#b9d0dc',
  blue: '#6488ab',
  navy: '#2d4063',
  lilac: '#c3b2d3',
  plum: '#6f4a72',
} as const;

export type Colour = keyof typeof COLOURS;

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, at) => Math.round(value + ((target[at] ?? 0) - value) * share));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const lighter = (colour: string, share: number): string => mix(colour, '#fffdf6', share);
export const darker = (colour: string, share: number): string => mix(colour, '#1d130c', share);

/** An ink that reads on the given ground. */
export const inkOn = (ground: string): string =>
  channels(ground).reduce((sum, value) => sum + value) < 400 ? COLOURS.ivory : darker(ground, 0.72);
