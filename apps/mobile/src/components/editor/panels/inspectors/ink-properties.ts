import { LIMITS, type StrokePayload } from '@junk-journal/records';
import type { Property } from './Inspector';
import { colourProperty, sliderProperty } from './properties';
import { restyle } from './restyle';

export const BRUSH_SIZES = { min: LIMITS.minBrushSize, max: LIMITS.maxBrushSize };

const setColour = restyle('stroke', (colour: string) => ({ colour }));
const setSize = restyle('stroke', (size: number) => ({ size }));

export const inkProperties = ({ colour, size }: StrokePayload): Property[] => [
  colourProperty('Colour', { value: colour, ...setColour }),
  sliderProperty('Size', 'resize-outline', { value: size, ...BRUSH_SIZES, ...setSize }),
];
