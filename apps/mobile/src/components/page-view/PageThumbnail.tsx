import { useIsFocused } from 'expo-router';
import { previewWidthFor } from './preview';
import { PreviewFrame, type PreviewLayout } from './PreviewFrame';
import {
  knownThumbnailUri,
  paintThumbnail,
  storedThumbnailUri,
  thumbnailName,
  type ThumbnailHolder,
} from './thumbnails';
import { usePreview } from './use-preview';

interface PageThumbnailProps extends PreviewLayout {
  holder: ThumbnailHolder;
}

/** A picture of a page, own template or scrap. Once stored, it is shown without reading the elements. */
export function PageThumbnail({ holder, ...layout }: PageThumbnailProps) {
  const width = previewWidthFor(layout.width);
  const name = thumbnailName(holder, width);
  const isBlank = holder.elementCount === 0;
  // A screen under the editor would otherwise paint its page again after every stroke.
  const mayPaint = useIsFocused();

  const uri = usePreview({
    name: isBlank ? null : `${name} ${mayPaint}`,
    subject: holder.id,
    async paint(signal) {
      const stored = await storedThumbnailUri(name);
      if (stored) return { uri: stored, errands: [] };
      return mayPaint ? paintThumbnail(holder, width, signal) : null;
    },
  });

  return (
    <PreviewFrame
      {...layout}
      background={holder.background}
      isBlank={isBlank}
      subject={holder.id}
      uri={knownThumbnailUri(name) ?? uri}
    />
  );
}
