import { assetFileUrl } from '@junk-journal/backend-client';
import type { AssetSize } from '@junk-journal/records';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePictureUri } from '@/lib/pictures-uri';
import { QuickImage } from '@/lib/quick-image';
import { serverAddress } from '@/lib/server-address';
import { STARTER_CATALOGUE } from '@/stores/catalogue';
import { onPaper, radius } from '@/theme';

export interface AssetPictureProps {
  assetId: string;
  size: number;
  /** Cropped to the square, as suits a sheet of paper. */
  fills?: boolean;
  /** Shows this file of the server's, without keeping it. Otherwise the picture is the device's own. */
  served?: AssetSize;
  onBroken?: () => void;
}

/** A picture that comes sooner shows no sign of loading, which would only flicker. */
const LATE_MS = 400;

export function AssetPicture({ assetId, size, fills, served, onBroken }: AssetPictureProps) {
  const isRemote = served !== undefined && !STARTER_CATALOGUE.byId.has(assetId);
  const ownUri = usePictureUri(isRemote ? null : { assetId });
  const uri = isRemote ? assetFileUrl(`${serverAddress}/api`, assetId, served) : ownUri;

  const [isLate, setLate] = useState(false);
  const hasLoaded = useRef(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(!hasLoaded.current), LATE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {uri && (
        <QuickImage
          uri={uri}
          fit={fills ? 'cover' : 'contain'}
          width={size}
          height={size}
          radius={fills ? radius.card : undefined}
          onLoad={() => {
            hasLoaded.current = true;
            setLate(false);
          }}
          onError={onBroken}
        />
      )}
      {isLate && (
        <ActivityIndicator aria-hidden testID="loading" color={onPaper.secondaryText} style={styles.sign} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ sign: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
