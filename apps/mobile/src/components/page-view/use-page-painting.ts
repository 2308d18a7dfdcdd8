import { builtInTemplate } from '@junk-journal/catalogue';
import { holderOf } from '@junk-journal/device-store';
import { useEffect } from 'react';
import { reportError } from '@/lib/crash-reports';
import { warmUpPainter } from '@/lib/painter';
import { deviceStore, fileShelf } from '@/stores/account';
import { removeThumbnailsExcept } from './thumbnails';

/** Both wait, so that they take nothing from the first screen. */
const WARM_UP_AFTER_MS = 800;
const TIDY_AFTER_MS = 20_000;

/** Starts Skia ahead of need, and clears away the thumbnails of pages that are gone for good. */
export function usePagePainting(): void {
  useEffect(() => {
    const exists = (id: string) =>
      (holderOf(deviceStore().snapshot.tables, id) ?? builtInTemplate(id)) !== undefined;
    const timers = [
      setTimeout(() => void warmUpPainter(), WARM_UP_AFTER_MS),
      setTimeout(() => void removeThumbnailsExcept(fileShelf(), exists).catch(reportError), TIDY_AFTER_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, []);
}
