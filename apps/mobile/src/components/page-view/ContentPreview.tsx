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
import { keptPicture } from './thumbnails';
import { usePreview } from './use-preview';

interface ContentPreviewProps extends PreviewContent, PreviewLayout {
  /** A template's id. Its latest picture then outlasts the launch. */
  keptAs?: string;
}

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
export function ContentPreview({ background, elements, keptAs, ...layout }: ContentPreviewProps) {
  const width = previewWidthFor(layout.width);
  const name = [width, JSON.stringify(background), ...elements.map(hashOf)].join();
  const isBlank = elements.length === 0;

  const uri = usePreview({
    name: isBlank ? null : name,
    subject: name,
    async paint(signal) {
      const paint = () =>
        inPreviewQueue(width, signal, () => paintPreview({ background, elements }, width, signal));
      const holder = background &&
        keptAs && { id: keptAs, fingerprint: MurmurHash3(name).result(), elementCount: elements.length };
      const painted = recent.get(name) ?? (await (holder ? keptPicture(holder, width, paint) : paint()));
      if (painted.errands.length === 0) recent.set(name, painted);
      return previewOf(painted);
    },
  });

  return <PreviewFrame {...layout} background={background} isBlank={isBlank} subject={name} uri={uri} />;
}
