import { z } from 'zod';
import { idSchema } from './basics';
import { LIMITS } from './limits';
import {
  coordinateSchema,
  picturePayloadSchema,
  shapePayloadSchema,
  strokePayloadSchema,
  textPayloadSchema,
} from './payloads';

export const placementSchema = z.object({
  x: coordinateSchema,
  y: coordinateSchema,
  scale: z.number().min(LIMITS.minScale).max(LIMITS.maxScale),
  /** Degrees clockwise about x and y. */
  rotation: z.number().min(0).lt(360),
  /** Mirrored left to right, before rotation. */
  flipped: z.boolean(),
});

export const elementBaseSchema = placementSchema.extend({
  id: idSchema,
  /** The page, own template or component that holds it. */
  pageId: idSchema,
  z: z.int(),
  opacity: z.number().min(0).max(1),
  locked: z.boolean(),
  /** The numbers of a grid's ticked cells. */
  ticks: z.array(z.string().regex(/^\d{1,4}$/)).max(1600),
  /** Put there by a daily template and not filled in since. */
  seeded: z.boolean(),
  /** The daily template that put it there. */
  startedFrom: idSchema.optional(),
  /** The change that last wrote the payload; at first, the element's own id. */
  writeId: idSchema,
});

export const elementSchema = z.discriminatedUnion('kind', [
  elementBaseSchema.extend({ kind: z.literal('text'), payload: textPayloadSchema }),
  elementBaseSchema.extend({ kind: z.literal('sticker'), payload: picturePayloadSchema }),
  elementBaseSchema.extend({ kind: z.literal('image'), payload: picturePayloadSchema }),
  elementBaseSchema.extend({ kind: z.literal('shape'), payload: shapePayloadSchema }),
  elementBaseSchema.extend({ kind: z.literal('stroke'), payload: strokePayloadSchema }),
]);

export type Placement = z.infer<typeof placementSchema>;
export type PageElement = z.infer<typeof elementSchema>;
export type ElementKind = PageElement['kind'];
export type ElementOf<Kind extends ElementKind> = Extract<PageElement, { kind: Kind }>;
/** A kind with its payload: what an element shows, wherever it lies. */
export type ElementContent = {
  [Kind in ElementKind]: Pick<ElementOf<Kind>, 'kind' | 'payload'>;
}[ElementKind];
