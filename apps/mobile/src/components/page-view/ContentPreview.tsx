import type { PageElement } from '@junk-journal/records';
import MurmurHash3 from 'imurmurhash';
import { LRUCache } from 'lru-cache';
import {
  paintPreview,
  previewOf,
  previewWidthFor,
  type PaintedPreview,
  type PreviewContent,
} from './preview';
import { inPreviewQueue } from './preview-queue';
import { PreviewFrame, type PreviewLayout } from './PreviewFrame';
import { usePreview } from './use-preview';

type ContentPreviewProps = PreviewContent & PreviewLayout;

const recent = new LRUCache<string, PaintedPreview>({
  max: 600,
  maxSize: 8_000_000,
  sizeCalculation: ({ bytes }) => bytes.length,
});
const hashes = new WeakMap<PageElement, number>();

function hashOf(element: PageElement): number {
  const looks = { ...element, id: null, pageId: null, writeId: null };
  const hash = hashes.get(element) ?? MurmurHash3(JSON.stringify(looks)).result();
  hashes.set(element, hash);
  return hash;
}

/** A picture of content that is not stored on the device, such as a template or one layer of a page. */
export function ContentPreview({ background, elements, ...layout }: ContentPreviewProps) {
  const width = previewWidthFor(layout.width);
  const name = [width, JSON.stringify(background), ...elements.map(hashOf)].join();
  const isBlank = elements.length === 0;

  const uri = usePreview({
    name: isBlank ? null : name,
    subject: name,
    async paint(signal) {
      const painted =
        recent.get(name) ??
        (await inPreviewQueue(signal, () => paintPreview({ background, elements }, width, signal)));
      if (painted.errands.length === 0) recent.set(name, painted);
      return previewOf(painted);
    },
  });

  return <PreviewFrame {...layout} background={background} isBlank={isBlank} subject={name} uri={uri} />;
}
