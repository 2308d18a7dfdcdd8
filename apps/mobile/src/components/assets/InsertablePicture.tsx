import { PageThumbnail } from '@/components/page-view';
import { AssetPicture, type AssetPictureProps } from './AssetPicture';
import type { Insertable } from './insertable';
import { ShapePicture } from './ShapePicture';

interface InsertablePictureProps extends Omit<AssetPictureProps, 'assetId'> {
  item: Insertable;
}

export function InsertablePicture({ item, ...picture }: InsertablePictureProps) {
  if (item.type === 'asset') return <AssetPicture assetId={item.id} {...picture} />;
  if (item.type === 'shape') return <ShapePicture shape={item.shape} size={picture.size} />;
  return <PageThumbnail holder={item.scrap} width={picture.size} />;
}
