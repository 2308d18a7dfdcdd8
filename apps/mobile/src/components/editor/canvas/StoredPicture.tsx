import type { Page } from '@junk-journal/records';
import { Image } from 'expo-image';
import { memo, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { PREVIEW_WIDTHS, previewWidthFor } from '@/components/page-view/preview';
import {
  knownThumbnailUri,
  paintThumbnail,
  storedThumbnailUri,
  thumbnailName,
} from '@/components/page-view/thumbnails';
import { reportError } from '@/lib/crash-reports';
import { deviceStore } from '@/stores/account';

interface StoredPictureProps {
  pageId: string;
  width: number;
}

/** Leaves the next screen time to arrive first. */
const STORE_AFTER_MS = 700;

const pageNow = (pageId: string): Page | undefined => deviceStore().snapshot.tables.page.get(pageId);

function storeForNextTime(pageId: string, pixels: number): void {
  const page = pageNow(pageId);
  if (!page || page.deletedAt || page.elementCount === 0) return;
  paintThumbnail(page, pixels, new AbortController().signal).then(({ release }) => release?.(), reportError);
}

/** The sharpest picture that is stored of the page as it opens. The layers cover it once they are painted. */
export const StoredPicture = memo(function StoredPicture({ pageId, width }: StoredPictureProps) {
  const [pixels] = useState(() => previewWidthFor(width));
  const [names] = useState(() => {
    const page = pageNow(pageId);
    return page?.elementCount ? PREVIEW_WIDTHS.map((stored) => thumbnailName(page, stored)).reverse() : [];
  });
  const [uri, setUri] = useState(() => names.map(knownThumbnailUri).find(Boolean));

  useEffect(() => {
    Promise.all(names.map(storedThumbnailUri)).then((uris) => setUri(uris.find(Boolean)), reportError);
    return () => void setTimeout(storeForNextTime, STORE_AFTER_MS, pageId, pixels);
  }, [names, pageId, pixels]);

  if (!uri) return null;
  return (
    <Image
      testID="stored-picture"
      source={{ uri }}
      contentFit="fill"
      cachePolicy="none"
      loading="eager"
      accessibilityLabel=""
      style={styles.picture}
    />
  );
});

const styles = StyleSheet.create({ picture: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
