import { useState } from 'react';
import { ChipRow } from '@/components/assets/ChipRow';
import { FoldersSheet } from './FoldersSheet';
import type { Shelf } from './shelves';

interface ShelfChipsProps {
  shelves: readonly Shelf[];
  value: string | null;
  onChange: (value: string | null) => void;
}

export function ShelfChips({ shelves, ...choice }: ShelfChipsProps) {
  const [isArranging, setIsArranging] = useState(false);
  return (
    <>
      <ChipRow
        label="Show"
        options={shelves}
        {...choice}
        button={{ icon: 'folder-open-outline', label: 'Folders', onPress: () => setIsArranging(true) }}
      />
      {isArranging && <FoldersSheet onClose={() => setIsArranging(false)} />}
    </>
  );
}
