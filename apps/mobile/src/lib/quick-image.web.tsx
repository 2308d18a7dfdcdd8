import type { QuickImageProps } from './quick-image-types';

/** A browser carries on fetching for an image that has left the page, ahead of those now in view. */
const stopFetchingOnceGone = (image: HTMLImageElement) => () => {
  queueMicrotask(() => {
    if (!image.isConnected && !image.complete) image.removeAttribute('src');
  });
};

/** A bare element: in a browser, expo-image measures itself and renders three times for each picture. */
export function QuickImage({ uri, fit, width, height, radius, onLoad, onError }: QuickImageProps) {
  return (
    <img
      ref={stopFetchingOnceGone}
      src={uri}
      alt=""
      decoding="async"
      style={{ width, height, objectFit: fit, borderRadius: radius, pointerEvents: 'none' }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
