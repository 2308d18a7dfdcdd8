import { Image } from 'expo-image';
import type { QuickImageProps } from './quick-image-types';

/** A picture that is only looked at, cheap enough for every cell of a long list. */
export function QuickImage({ uri, fit, width, height, radius, isLocal, onLoad, onError }: QuickImageProps) {
  return (
    <Image
      source={{ uri }}
      contentFit={fit}
      cachePolicy={isLocal ? 'none' : 'disk'}
      pointerEvents="none"
      style={{ width, height, borderRadius: radius }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
