import { usePageElements } from '@/stores/editor';
import { useSync } from '@/stores/sync';
import type { Live } from './live';
import { RetryBadge } from './RetryBadge';

interface RetryBadgesProps {
  live: Live;
}

export function RetryBadges({ live }: RetryBadgesProps) {
  const failedUploads = useSync((sync) => sync.failedUploads);
  return usePageElements().flatMap((element) => {
    if (element.kind !== 'image' && element.kind !== 'sticker') return [];
    const { imageKey } = element.payload;
    if (!imageKey || !failedUploads.has(imageKey)) return [];
    return <RetryBadge key={element.id} photo={element} imageKey={imageKey} live={live} />;
  });
}
