import { useEffect, useEffectEvent, useState } from 'react';
import { paintUntilComplete } from '@/lib/arrivals';
import type { Preview } from './preview';

interface PreviewJob {
  /** Names what is shown; a new name starts a new painting. Null paints nothing. */
  name: string | null;
  /** The last picture stays up until the next is ready, as long as this stays the same. */
  subject: string;
  paint(signal: AbortSignal): Promise<Preview | null>;
}

/** The address of a preview, which is painted again as missing pictures arrive. */
export function usePreview({ name, subject, paint }: PreviewJob): string | undefined {
  const [shown, setShown] = useState<Preview & { subject: string }>();
  const paintNow = useEffectEvent(paint);

  useEffect(() => {
    if (name === null) return;
    const outdated = new AbortController();
    void paintUntilComplete(async () => {
      const preview = await paintNow(outdated.signal);
      if (!preview) return [];
      if (outdated.signal.aborted) preview.release?.();
      else setShown({ ...preview, subject });
      return preview.errands;
    }, outdated.signal);
    return () => outdated.abort();
  }, [name, subject]);

  useEffect(() => shown?.release, [shown]);
  return shown?.subject === subject ? shown.uri : undefined;
}
