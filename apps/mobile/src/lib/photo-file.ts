import type { Size } from '@junk-journal/canvas';

export type PhotoFormat = 'jpeg' | 'png';

export const JPEG_QUALITY = 0.88;

/** A picture that the user handed over, at an address that does not last. */
export interface PhotoFile {
  uri: string;
  name?: string | null;
  bytes?: number;
}

/** A picture that is known to decode, with its upright size. */
export interface OpenedPhoto extends Size {
  /** Its pixels alone, without the file's metadata. */
  encode(size: Size, format: PhotoFormat): Promise<Uint8Array>;
  close(): void;
}
