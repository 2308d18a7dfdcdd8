import type { LibraryOrder } from '@junk-journal/rules';
import { usePathname } from 'expo-router';
import { useMemo, useState } from 'react';
import type { LibraryItem } from '@/stores/library';

interface Held {
  view: string;
  places: ReadonlyMap<string, number>;
}

/**
 * Using an item moves it up the library. After `hold`, nothing moves from under the finger until the screen is left
 * or sorted afresh. New items still come first.
 */
export function useHeldOrder(sorted: readonly LibraryItem[], order: LibraryOrder) {
  const view = `${usePathname()} ${order}`;
  const [held, setHeld] = useState<Held>();
  if (held && held.view !== view) setHeld(undefined);

  const items = useMemo(() => {
    if (!held) return sorted;
    const placeOf = ({ id }: LibraryItem) => held.places.get(id) ?? -1;
    return [...sorted].sort((a, b) => placeOf(a) - placeOf(b));
  }, [sorted, held]);

  function hold(): void {
    if (order !== 'name') setHeld({ view, places: new Map(items.map(({ id }, at) => [id, at])) });
  }

  return { items, hold };
}
