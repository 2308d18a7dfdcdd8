import PQueue from 'p-queue';
import { pause } from '@/lib/arrivals';

const queue = new PQueue({ concurrency: 1 });
const holds = new Set<Promise<void>>();

/** Previews are painted one at a time, widest first, and one that has scrolled away by its turn is dropped. */
export function inPreviewQueue<Result>(
  width: number,
  signal: AbortSignal,
  paint: () => Promise<Result>,
): Promise<Result> {
  async function takeTurn(): Promise<Result> {
    if (!signal.aborted) await pause(0);
    while (holds.size > 0) await Promise.all(holds);
    if (signal.aborted) throw new Error('The preview is no longer wanted');
    return paint();
  }
  return queue.add(takeTurn, { priority: width, throwOnTimeout: true });
}

/** Keeps new previews from being painted during a gesture, until the returned function is called. */
export function holdPreviews(): () => void {
  let release = () => {};
  const hold = new Promise<void>((resolve) => (release = resolve));
  holds.add(hold);
  return () => {
    holds.delete(hold);
    release();
  };
}
