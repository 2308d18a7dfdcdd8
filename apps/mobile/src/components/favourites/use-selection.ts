import { useCallback, useState } from 'react';

interface Selectable {
  id: string;
}

/** `selectedIds` is undefined until selecting begins, as it does with the first `toggle`. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(
    ({ id }: Selectable) =>
      setSelectedIds((last) => {
        const next = new Set(last);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );
  return {
    selectedIds,
    toggle,
    add: (items: readonly Selectable[]) =>
      setSelectedIds((last) => new Set([...(last ?? []), ...items.map(({ id }) => id)])),
    begin: () => setSelectedIds(new Set()),
    end: () => setSelectedIds(undefined),
  };
}
