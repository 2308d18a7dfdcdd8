import type { ContentSummary, PageElement } from '@junk-journal/records';
import MurmurHash3 from 'imurmurhash';
import { NO_CONTENT } from './fresh';

function fingerprintOf({
  id,
  writeId,
  x,
  y,
  scale,
  rotation,
  flipped,
  z,
  opacity,
  ticks,
}: PageElement): number {
  return MurmurHash3([id, writeId, x, y, scale, rotation, flipped, z, opacity, ...ticks].join()).result();
}

function counted(summary: ContentSummary, element: PageElement | undefined, sign: 1 | -1): ContentSummary {
  if (!element) return summary;
  const isContent = !element.seeded || element.ticks.length > 0;
  return {
    elementCount: summary.elementCount + sign,
    contentCount: summary.contentCount + (isContent ? sign : 0),
    // XOR undoes itself, so one element's change needs no look at the others.
    fingerprint: summary.fingerprint ^ fingerprintOf(element),
  };
}

/** A holder's summary after one of its elements was added, changed or removed. */
export function resummarise(
  { elementCount, contentCount, fingerprint }: ContentSummary,
  before: PageElement | undefined,
  after: PageElement | undefined,
): ContentSummary {
  return counted(counted({ elementCount, contentCount, fingerprint }, before, -1), after, 1);
}

export const summarise = (elements: readonly PageElement[]): ContentSummary =>
  elements.reduce((summary, element) => counted(summary, element, 1), NO_CONTENT);
