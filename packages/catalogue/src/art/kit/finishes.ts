import { COLOURS } from './palette';
import type { Random } from './random';
import { defined, tag } from './svg';

const filtered = (steps: string, content: string, margin = 4): string =>
  defined(
    'filter',
    {
      x: `-${margin}%`,
      y: `-${margin}%`,
      width: `${100 + 2 * margin}%`,
      height: `${100 + 2 * margin}%`,
      'color-interpolation-filters': 'sRGB',
    },
    steps,
    (filter) => tag('g', { filter }, content),
  );

const noise = (baseFrequency: number | string, numOctaves: number, random: Random) =>
  tag('feTurbulence', { type: 'fractalNoise', baseFrequency, numOctaves, seed: random.whole(1, 9999) });
/** Turns noise into one colour, whose opacity is `gain` times the noise above `floor`. */
const veil = ([red, green, blue]: readonly number[], gain: number, floor: number) =>
  tag('feColorMatrix', {
    values: `0 0 0 0 ${red} 0 0 0 0 ${green} 0 0 0 0 ${blue} ${gain} 0 0 0 ${-gain * floor}`,
  });
const atop = (below: string, result?: string) => tag('feComposite', { in2: below, operator: 'atop', result });
const blur = (source: string, stdDeviation: number, result?: string) =>
  tag('feGaussianBlur', { in: source, stdDeviation, result });
const flood = (colour: string, opacity: number) =>
  tag('feFlood', { 'flood-color': colour, 'flood-opacity': opacity });
const merge = (...inputs: string[]) =>
  tag('feMerge', {}, ...inputs.map((input) => tag('feMergeNode', { in: input })));
const displaced = (scale: number, result?: string) =>
  tag('feDisplacementMap', {
    in: 'SourceGraphic',
    scale,
    xChannelSelector: 'R',
    yChannelSelector: 'G',
    result,
  });

const BROWN = [0.45, 0.28, 0.11];

/** Grain, stains and browned edges. `age` runs from 0, new, to 1, a century in an attic. */
export const paper = (age: number, random: Random, ...content: string[]): string =>
  filtered(
    noise(0.006, 5, random) +
      veil(BROWN, 0.06 + age * 0.7, 0.42) +
      atop('SourceGraphic', 'stained') +
      noise(0.42, 1, random) +
      veil([0.25, 0.18, 0.1], 0.26 + age * 0.2, 0.44) +
      atop('stained', 'grained') +
      blur('SourceAlpha', 5 + age * 16, 'inside') +
      flood('#70431a', age * 0.85) +
      tag('feComposite', { in2: 'inside', operator: 'out' }) +
      atop('grained'),
    content.join(''),
  );

/** Ink that did not take everywhere. */
export const worn = (wear: number, random: Random, ...content: string[]): string =>
  filtered(
    noise(0.02, 2, random) +
      veil([0, 0, 0], wear * 1.6, 0.4) +
      tag('feComposite', { in: 'SourceGraphic', operator: 'out', result: 'patchy' }) +
      noise(0.22, 2, random) +
      veil([0, 0, 0], 9, 0.72 - wear * 0.14) +
      tag('feComposite', { in: 'patchy', operator: 'out' }),
    content.join(''),
  );

/** Watercolour: a wandering edge where pigment gathers, and a cloudy middle. */
export const watery = (bleed: number, random: Random, ...content: string[]): string =>
  filtered(
    noise(0.018, 4, random) +
      displaced(bleed, 'pool') +
      blur('pool', 5, 'soft') +
      tag('feComposite', { in: 'pool', in2: 'soft', operator: 'out', result: 'rim' }) +
      noise(0.007, 4, random) +
      veil([0, 0, 0], 1.5, 0.24) +
      tag('feComposite', { in: 'pool', operator: 'out', result: 'cloud' }) +
      merge('cloud', 'rim'),
    content.join(''),
    25,
  );

/** Pushes the drawing about, as a hand or a marbling comb would. */
export const warped = (
  frequency: number | string,
  reach: number,
  random: Random,
  ...content: string[]
): string => filtered(noise(frequency, 2, random) + displaced(reach), content.join(''), 12);

/** Fibres, wood grain or brush marks; `frequency` is across, then down. */
export const streaked = (
  frequency: string,
  shade: number,
  gain: number,
  random: Random,
  content: string,
): string =>
  filtered(
    noise(frequency, 3, random) +
      veil([shade, shade * 0.95, shade * 0.88], gain, 0.45) +
      atop('SourceGraphic'),
    content,
  );

/** Paint from a brush that was running dry. */
export const dry = (random: Random, content: string): string =>
  filtered(
    noise('0.006 0.09', 3, random) +
      displaced(44, 'dragged') +
      noise('0.004 0.16', 3, random) +
      veil([0, 0, 0], 3.4, 0.5) +
      tag('feComposite', { in: 'dragged', operator: 'out' }),
    content,
    20,
  );

/** Lit from the top left, so that wax, metal and plastic stand up. A negative `height` presses in. */
export const raised = (height: number, ...content: string[]): string => {
  const edge = (shift: number, colour: string, opacity: number, below: string) =>
    tag('feOffset', { in: 'soft', dx: shift * 0.7, dy: shift, result: 'shifted' }) +
    flood(colour, opacity) +
    tag('feComposite', { in2: 'shifted', operator: 'out' }) +
    atop(below, 'lit');
  return filtered(
    blur('SourceAlpha', Math.abs(height) * 0.6, 'soft') +
      edge(-height, '#140a04', 0.55, 'SourceGraphic') +
      edge(height, '#fff8ea', 0.5, 'lit'),
    content.join(''),
    12,
  );
};

/** The shadow stays outside the drawing, so that it does not dirty tape and vellum. */
export const shadowed = (...content: string[]): string =>
  filtered(
    tag('feColorMatrix', {
      in: 'SourceAlpha',
      values: '0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 1.6 0',
      result: 'solid',
    }) +
      blur('solid', 3) +
      tag('feOffset', { dx: 1, dy: 3, result: 'cast' }) +
      flood('#2a1a0c', 0.36) +
      tag('feComposite', { in2: 'cast', operator: 'in' }) +
      tag('feComposite', { in2: 'solid', operator: 'out', result: 'shadow' }) +
      merge('shadow', 'SourceGraphic'),
    content.join(''),
    20,
  );

/** Colours as an old print would have them. */
export const muted = (saturation: number, content: string): string =>
  filtered(
    tag('feColorMatrix', { type: 'saturate', values: saturation }) +
      tag('feColorMatrix', { values: '.88 0 0 0 .08 0 .86 0 0 .06 0 0 .78 0 .05 0 0 0 1 0' }),
    content,
  );

/** Cut out with scissors, leaving a border of paper. */
export const bordered = (content: string): string =>
  filtered(
    blur('SourceAlpha', 10) +
      tag('feColorMatrix', { values: '0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 0 42 -2', result: 'grown' }) +
      flood(COLOURS.ivory, 1) +
      tag('feComposite', { in2: 'grown', operator: 'in', result: 'border' }) +
      merge('border', 'SourceGraphic'),
    content,
    30,
  );
