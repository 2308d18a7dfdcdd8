import type { ElementContent, PicturePayload } from '@junk-journal/records';
import type { DecodedPicture } from './decoded-picture';

export type PictureSource = Pick<PicturePayload, 'assetId' | 'imageKey'>;

/**
 * A highlighter must multiply with things that a transparent layer does not hold. Such a layer is painted
 * twice: its `tint`, to be multiplied with what lies below, and its `body`, to be laid over that. Together
 * they equal the `whole`.
 */
export type PaintPass = 'whole' | 'tint' | 'body';

export interface PaintOptions {
  /** The decoded picture. Without one, a placeholder is painted. */
  picture?: (source: PictureSource) => DecodedPicture | undefined;
  /** Show empty photo slots and text prompts, as the editor does and an export does not. */
  guides?: boolean;
  pass?: PaintPass;
}

/** Names a picture in caches; undefined for an empty slot. */
export const pictureName = ({ assetId, imageKey }: PictureSource): string | undefined => imageKey ?? assetId;

/** The payload of a sticker or photo that is not an empty slot. */
export function pictureOf(content: ElementContent): PicturePayload | undefined {
  const isPicture = content.kind === 'sticker' || content.kind === 'image';
  return isPicture && pictureName(content.payload) ? content.payload : undefined;
}
