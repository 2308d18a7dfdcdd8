/// <reference types="expo/types/metro-require" />

/** The Metro asset module of a picture that ships inside the app, or nothing for any other asset. */
export function starterAssetModule(assetId: string): number | undefined {
  const pictures = require.context('../../assets/starter', false, /\.webp$/);
  const file = `./${assetId}.webp`;
  return pictures.keys().includes(file) ? pictures<number>(file) : undefined;
}
