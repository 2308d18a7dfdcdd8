import { drawAsset } from '@junk-journal/catalogue/art';
import type { AssetSize } from '@junk-journal/records';

export const drawBuiltIn = ({ id, size }: { id: string; size: AssetSize }): Promise<Uint8Array> =>
  drawAsset(id, size);

/** Loading the catalogue takes a moment, which the first to ask for a picture need not wait. */
export const wake = async (): Promise<void> => undefined;
