import { categoryLabel } from '@junk-journal/catalogue';
import type { Asset } from '@junk-journal/records';
import { useMemo, useState } from 'react';
import type { Option } from '@/components/ui';
import { CategorySheet } from './CategorySheet';
import { ChipRow } from './ChipRow';

interface CategoryChipsProps {
  /** All that can be shown, in the catalogue's order. */
  assets: readonly Asset[];
  hasRecent: boolean;
  isServed: boolean;
  value: string | null;
  onChange: (value: string | null) => void;
}

export const RECENT = 'recently used';

function firstOfEachCategory(assets: readonly Asset[]): Asset[] {
  const firsts = new Map<string, Asset>();
  for (const asset of assets) if (!firsts.has(asset.category)) firsts.set(asset.category, asset);
  return [...firsts.values()];
}

export function CategoryChips({ assets, hasRecent, isServed, value, onChange }: CategoryChipsProps) {
  const [isOpen, setOpen] = useState(false);
  // Chips that are laid out afresh bring the chosen one into view.
  const [jumps, setJumps] = useState(0);
  const covers = useMemo(() => firstOfEachCategory(assets), [assets]);
  const options = useMemo(
    (): Option<string | null>[] => [
      { value: null, label: 'All' },
      ...(hasRecent ? [{ value: RECENT, label: 'Recent', icon: 'time-outline' as const }] : []),
      ...covers.map(({ category }) => ({ value: category, label: categoryLabel(category) })),
    ],
    [covers, hasRecent],
  );

  function jumpTo(category: string): void {
    onChange(category);
    setJumps(jumps + 1);
    setOpen(false);
  }

  return (
    <>
      <ChipRow
        key={jumps}
        label="Categories"
        options={options}
        value={value}
        onChange={onChange}
        button={{ icon: 'grid-outline', label: 'All categories', onPress: () => setOpen(true) }}
      />
      {isOpen && (
        <CategorySheet
          covers={covers}
          value={value}
          isServed={isServed}
          onChoose={jumpTo}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
