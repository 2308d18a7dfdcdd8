import type { Page } from '@junk-journal/records';
import { useEffect, useEffectEvent, useRef } from 'react';
import { exportPages, type ExportScale } from './export-pages';

/** Lets the sheet finish sliding in first. */
const START_AFTER_MS = 300;

/**
 * Starts on the PNG while the user is still looking at the sheet. The function it gives finishes the job,
 * or gives null if the sheet was closed or the choice changed meanwhile.
 */
export function usePreparedExport(
  pages: readonly Page[],
  scale: ExportScale,
): () => Promise<Uint8Array | null> {
  const take = useRef<() => Promise<Uint8Array | null>>(null);
  const paint = useEffectEvent((signal: AbortSignal) => exportPages(pages, scale, signal));
  const choice = JSON.stringify([
    scale,
    pages.map(({ id, fingerprint, background }) => [id, fingerprint, background]),
  ]);

  useEffect(() => {
    const outdated = new AbortController();
    const { signal } = outdated;
    let prepared: Promise<Uint8Array | null> | undefined;
    // A failure here stays quiet: the tap tries again, and reports its own.
    const timer = setTimeout(() => (prepared = paint(signal).catch(() => null)), START_AFTER_MS);
    take.current = async () => {
      clearTimeout(timer);
      try {
        const bytes = (await prepared) ?? (await paint(signal));
        return signal.aborted ? null : bytes;
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    };
    return () => {
      clearTimeout(timer);
      outdated.abort();
    };
  }, [choice]);

  return async () => (await take.current?.()) ?? null;
}
