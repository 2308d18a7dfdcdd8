import { useEffect, useEffectEvent } from 'react';
import { holdPreviews } from '@/components/page-view';

const REST_MS = 300;

/**
 * Keeps thumbnails from being painted while a drag moves, which would cost it frames. They are painted whenever it
 * rests, so that pages never seen before can be told apart before the drop.
 */
export function usePaintingAtRest(isCarrying: boolean, positionOfDrag: () => string): void {
  const readPosition = useEffectEvent(positionOfDrag);
  useEffect(() => {
    if (!isCarrying) return;
    let release = holdPreviews();
    let last = readPosition();
    const watch = setInterval(() => {
      const [former, position] = [release, readPosition()];
      if (position !== last) release = holdPreviews();
      former();
      last = position;
    }, REST_MS);
    return () => {
      clearInterval(watch);
      release();
    };
  }, [isCarrying]);
}
