import type { Painter } from '@junk-journal/canvas';
import { useEffect, useState } from 'react';
import { paintUntilComplete } from '@/lib/arrivals';
import { loadPainter } from '@/lib/painter';

/** Undefined until Skia has started. */
export function usePainter(): Painter | undefined {
  const [painter, setPainter] = useState<Painter>();
  useEffect(() => {
    const unmounted = new AbortController();
    void paintUntilComplete(async () => {
      setPainter(await loadPainter());
      return [];
    }, unmounted.signal);
    return () => unmounted.abort();
  }, []);
  return painter;
}
