import { assetFileUrl } from '@junk-journal/backend-client';
import type { AssetSize } from '@junk-journal/records';
import { Image } from 'expo-image';
import { usePictureUri } from '@/lib/pictures-uri';
import { serverAddress } from '@/lib/server-address';
import { STARTER_CATALOGUE } from '@/stores/catalogue';

export interface AssetPictureProps {
  assetId: string;
  size: number;
  /** Cropped to the square, as suits a sheet of paper. */
  fills?: boolean;
  /** Shows this file of the server's, without keeping it. Otherwise the picture is the device's own. */
  served?: AssetSize;
  onBroken?: () => void;
}

export function AssetPicture({ assetId, size, fills, served, onBroken }: AssetPictureProps) {
  const isRemote = served !== undefined && !STARTER_CATALOGUE.byId.has(assetId);
  const ownUri = usePictureUri(isRemote ? null : { assetId });
  const uri = isRemote ? assetFileUrl(`${serverAddress}/api`, assetId, served) : ownUri;
  return (
    <Image
      source={uri}
      recyclingKey={assetId}
      contentFit={fills ? 'cover' : 'contain'}
      loading="eager"
      pointerEvents="none"
      accessibilityLabel=""
      style={{ width: size, height: size }}
      onError={onBroken}
    />
  );
}
