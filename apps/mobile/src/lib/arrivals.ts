const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 30_000;

const longer = (wait: number) => Math.min(2 * wait, LONGEST_RETRY_MS);

/** Tries to fetch a font or picture that a page lacks, and says whether it came. */
export type Errand = () => Promise<boolean>;

/** Resolves after a while, or as soon as the signal is aborted. */
export function pause(ms: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, ms);
    signal?.addEventListener('abort', end);
  });
}

/** Runs the errands, less and less often, until one succeeds (true) or the signal is aborted (false). */
async function untilOneArrives(errands: readonly Errand[], signal: AbortSignal): Promise<boolean> {
  for (let wait = FIRST_RETRY_MS; !signal.aborted; wait = longer(wait)) {
    const arrived = await Promise.all(errands.map((errand) => errand()));
    if (arrived.includes(true)) return !signal.aborted;
    if (!signal.aborted) await pause(wait, signal);
  }
  return false;
}

/**
 * Paints, and paints again each time something missing arrives, until nothing is missing or the signal is
 * aborted. A failure, such as Skia not loading without a connection, is tried again in the same way.
 */
export async function paintUntilComplete(paint: () => Promise<Errand[]>, signal: AbortSignal): Promise<void> {
  for (let wait = FIRST_RETRY_MS; !signal.aborted; wait = longer(wait)) {
    const errands = await paint().catch(() => null);
    if (signal.aborted || errands?.length === 0) return;
    await (errands ? untilOneArrives(errands, signal) : pause(wait, signal));
  }
}
