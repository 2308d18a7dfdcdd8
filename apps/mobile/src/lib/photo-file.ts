import type { Size } from '@junk-journal/canvas';
import type { ImageManipulator } from 'expo-image-manipulator';

/** A picture that the user handed over, at an address that does not last. */
export interface PhotoFile {
  uri: string;
  name?: string | null;
  bytes?: number;
}

/** A picture that is known to decode, with its upright size. */
export interface OpenedPhoto extends Size {
  source: Parameters<typeof ImageManipulator.manipulate>[0];
  close(): void;
}
