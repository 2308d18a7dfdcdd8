import { paperCoverOf, type Patch } from '@junk-journal/canvas';
import type { Page } from '@junk-journal/records';
import { colord } from 'colord';
import { useLayoutEffect } from 'react';
import { readPatch, WHOLE } from '@/lib/patches';
import { useJournals } from '@/stores/account';
import { useEditor } from '@/stores/editor';

const SAMPLE_EDGE = 16;
const pictureColours = new Map<string, string>();

function meanColour({ data, width, height }: Patch): string {
  const mean = (channel: number) =>
    data.reduce((sum, value, at) => (at % 4 === channel ? sum + value : sum), 0) / (width * height);
  return colord({ r: mean(0), g: mean(1), b: mean(2) }).toHex();
}

/** Keeps the editor's `ground` at the colour of the paper, or of the backdrop that hides it. */
export function useGround(page: Page | undefined, isOpen: boolean): void {
  const cover = useJournals(({ elements }) => paperCoverOf(elements.get(page?.id ?? '')));
  const assetId = cover?.kind === 'image' ? cover.payload.assetId : undefined;
  const plain = (cover?.kind === 'shape' && cover.payload.fill) || page?.background.colour;

  useLayoutEffect(() => {
    if (!isOpen || !plain) return;
    let isCurrent = true;
    const show = () => useEditor.setState({ ground: pictureColours.get(assetId ?? '') ?? plain });
    show();
    if (assetId && !pictureColours.has(assetId)) {
      readPatch({ assetId }, WHOLE, SAMPLE_EDGE).then(
        (patch) => {
          pictureColours.set(assetId, meanColour(patch));
          if (isCurrent) show();
        },
        // A picture that is not on the device is not shown either.
        () => {},
      );
    }
    return () => void (isCurrent = false);
  }, [isOpen, plain, assetId]);
}
