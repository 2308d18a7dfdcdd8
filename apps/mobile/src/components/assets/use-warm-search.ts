import type { AssetSearch } from '@junk-journal/catalogue';
import { useEffect } from 'react';

/** Long enough for a sheet to have slid in. */
const START_AFTER_MS = 350;

/** Indexes a little in each frame, so that the first keystroke does not have to. */
export function useWarmSearch(search: Pick<AssetSearch<unknown>, 'indexMore'>): void {
  useEffect(() => {
    let frame = 0;
    const step = () => {
      if (search.indexMore()) frame = requestAnimationFrame(step);
    };
    const timer = setTimeout(step, START_AFTER_MS);
    return () => {
      clearTimeout(timer);
      cancelAnimationFrame(frame);
    };
  }, [search]);
}
