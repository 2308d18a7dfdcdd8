import type { Asset } from '@junk-journal/records';
import { lockOf, type Lock } from '@junk-journal/rules';
import { useCallback } from 'react';
import { notify } from '@/components/ui';
import { openPaywall } from '@/lib/navigation';
import type { Catalogue } from '@/stores/catalogue';
import { usePremium } from '@/stores/session';
import { useStreak } from '@/stores/streak';
import type { Insertable } from './insertable';

export type LockFinder = (item: Insertable) => Lock | undefined;

function assetsIn(item: Insertable, catalogue: Catalogue): Asset[] {
  if (item.type === 'asset') return [item.asset];
  if (item.type === 'shape') return [];
  return item.scrap.pictures.flatMap(({ assetId }) => catalogue.byId.get(assetId ?? '') ?? []);
}

/** A component is locked by any sticker in it, or saving one would be a way round the lock. */
export function useLocks(catalogue: Catalogue): LockFinder {
  const premium = usePremium();
  const bestStreak = useStreak().best;
  return useCallback(
    (item) =>
      assetsIn(item, catalogue)
        .map((asset) => lockOf(asset, { premium, bestStreak }))
        .find(Boolean),
    [catalogue, premium, bestStreak],
  );
}

export function milestoneHint(item: Insertable): string {
  const streak = item.type === 'asset' ? `A streak of ${item.asset.milestone} days` : 'A longer streak';
  return `${streak} unlocks this one`;
}

export function explainLock(lock: Lock, item: Insertable): void {
  if (lock === 'premium') openPaywall('asset');
  else notify(milestoneHint(item));
}
