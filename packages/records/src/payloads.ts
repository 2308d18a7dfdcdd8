import { z } from 'zod';
import { colourSchema, idSchema, mediaKeySchema } from './basics';
import { LIMITS } from './limits';

export const FONTS = [
  'caveat',
  'patrick-hand',
  'la-belle-aurore',
  'great-vibes',
  'special-elite',
  'eb-garamond',
  'im-fell-english-sc',
  'rye',
  'permanent-marker',
  'share-tech-mono',
] as const;
export const BRUSHES = ['pen', 'pencil', 'marker', 'chalk', 'highlighter', 'oil'] as const;
export const PICTURE_EDGES = ['plain', 'instant', 'torn', 'stamp', 'circle'] as const;
export const SHAPE_TYPES = [
  'rectangle',
  'rounded',
  'ellipse',
  'triangle',
  'diamond',
  'hexagon',
  'star',
  'heart',
  'arrow',
  'line',
  'banner',
  'tag',
  'bubble',
  'cloud',
  'scallop',
  'grid',
] as const;

const FURTHEST = 100_000;
export const coordinateSchema = z.number().min(-FURTHEST).max(FURTHEST);
const lengthSchema = z.number().positive().max(100_000);
const shareSchema = z.number().min(0).max(1);
const seedSchema = z.int().min(0);
const fontSchema = z.enum(FONTS);

/** The size at scale 1, in page units. The element's x and y are this box's centre. */
const boxSchema = z.object({ width: lengthSchema, height: lengthSchema });

export const DATE_FIELD_FORMATS = [
  'date',
  'short-date',
  'day-month',
  'day',
  'weekday',
  'short-weekday',
  'week',
  'week-range',
  'month',
  'month-year',
  'year',
] as const;

export const dateFieldSchema = z.object({
  format: z.enum(DATE_FIELD_FORMATS),
  /** `offset` counts days from the page's date or from the start of its week, or months from its month. */
  from: z.enum(['date', 'week-start', 'month']),
  offset: z.int().min(-366).max(366),
});

/** The ways in which a grid's cells follow the page's date. */
export const CALENDAR_LAYOUTS = [
  'month',
  'month-days',
  'month-weekdays',
  'days-across',
  'days-down',
  'weekdays',
  'weekday-initials',
  'year-days',
  'month-initials',
] as const;

export const textPayloadSchema = boxSchema.extend({
  text: z.string().max(LIMITS.textLength, `A text holds up to ${LIMITS.textLength} characters`),
  font: fontSchema,
  size: z.number().min(4).max(600),
  colour: colourSchema,
  align: z.enum(['left', 'center', 'right']),
  /** Until the user sets a wrap width, the box follows the words. */
  hugsText: z.boolean(),
  /** The colour of a label strip behind the words. */
  backing: colourSchema.nullable(),
  /** Shown faintly while `text` is empty, and left out of exports. */
  prompt: z.string().max(200).optional(),
  /** Refills `text` whenever a template that holds this element is used. */
  dateField: dateFieldSchema.optional(),
});

/** With neither `assetId` nor `imageKey`, this is an empty photo slot. */
export const picturePayloadSchema = boxSchema.extend({
  assetId: idSchema.optional(),
  imageKey: mediaKeySchema.optional(),
  /** The part of the picture that shows, as shares of its width and height. */
  crop: z.object({ x: shareSchema, y: shareSchema, width: shareSchema, height: shareSchema }).optional(),
  edge: z.enum(PICTURE_EDGES).optional(),
  /** Makes a torn edge the same on every device. */
  seed: seedSchema.optional(),
});

/** Equal cells, counted row by row: a checkbox, a tracker, a month, a block of writing lines. */
export const gridSchema = z.object({
  rows: z.int().min(1).max(40),
  columns: z.int().min(1).max(40),
  cell: z.enum(['box', 'circle', 'underline', 'none']),
  gap: z.number().min(0).max(200),
  /** How a tapped cell is marked; null where cells cannot be ticked. */
  mark: z.enum(['tick', 'cross', 'fill']).nullable(),
  markColour: colourSchema,
  /** One for each cell, where given. A null removes its cell, as before the 1st of a month. */
  labels: z.array(z.string().max(40).nullable()).max(1600).optional(),
  labelStyle: z
    .object({ font: fontSchema, size: z.number().min(4).max(200), colour: colourSchema, corner: z.boolean() })
    .optional(),
  /** Lays the cells out again whenever a template that holds this element is used. */
  calendar: z.enum(CALENDAR_LAYOUTS).optional(),
  /** Lays out a later month than the page's own. */
  monthsAhead: z.int().min(0).max(24).optional(),
});

export const shapePayloadSchema = boxSchema.extend({
  shapeType: z.enum(SHAPE_TYPES),
  fill: colourSchema.nullable(),
  borderColour: colourSchema,
  borderWidth: z.number().min(0).max(100),
  grid: gridSchema.optional(),
});

/** x, y and pressure. A stroke's points are relative to its element's x and y. */
export type StrokePoint = [number, number, number];

const isWithin = (value: unknown, min: number, max: number) =>
  typeof value === 'number' && value >= min && value <= max;

const isPoint = (point: unknown) =>
  Array.isArray(point) &&
  point.length === 3 &&
  isWithin(point[0], -FURTHEST, FURTHEST) &&
  isWithin(point[1], -FURTHEST, FURTHEST) &&
  isWithin(point[2], 0, 1);

// A tuple schema would copy each of thousands of points, which was a tenth of a push's time.
const pointSchema = z
  .custom<StrokePoint>(isPoint, 'A point is x, y and a pressure from 0 to 1')
  .meta({ type: 'array', items: { type: 'number' }, minItems: 3, maxItems: 3 });

export const strokePayloadSchema = z.object({
  brush: z.enum(BRUSHES),
  colour: colourSchema,
  size: z.number().min(LIMITS.minBrushSize).max(LIMITS.maxBrushSize),
  opacity: shareSchema,
  points: z.array(pointSchema).min(1).max(LIMITS.strokePoints),
  /** Where in `points` the second and each later pen-down starts. */
  breaks: z.array(z.int().min(1).max(LIMITS.strokePoints)).max(LIMITS.strokePoints),
  /** Makes a textured brush the same on every device. */
  seed: seedSchema,
});

export type FontName = (typeof FONTS)[number];
export type Brush = (typeof BRUSHES)[number];
export type PictureEdge = (typeof PICTURE_EDGES)[number];
export type ShapeType = (typeof SHAPE_TYPES)[number];
export type CalendarLayout = (typeof CALENDAR_LAYOUTS)[number];
export type DateField = z.infer<typeof dateFieldSchema>;
export type Grid = z.infer<typeof gridSchema>;
export type TextPayload = z.infer<typeof textPayloadSchema>;
export type PicturePayload = z.infer<typeof picturePayloadSchema>;
export type ShapePayload = z.infer<typeof shapePayloadSchema>;
export type StrokePayload = z.infer<typeof strokePayloadSchema>;
