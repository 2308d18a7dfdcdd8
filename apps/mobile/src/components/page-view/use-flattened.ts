import { useEffect, useState } from 'react';
import { flattenUntilComplete, type Flattened, type FlattenRequest } from '@/lib/flatten';

/** Flattens a memoised request, and keeps the last result until the next is ready. */
export function useFlattened(request: FlattenRequest | null): Flattened | undefined {
  const [flattened, setFlattened] = useState<Flattened>();
  useEffect(() => {
    if (!request) return;
    const outdated = new AbortController();
    void flattenUntilComplete({ ...request, signal: outdated.signal }, setFlattened);
    return () => outdated.abort();
  }, [request]);
  useEffect(() => flattened?.dispose, [flattened]);
  return flattened;
}
