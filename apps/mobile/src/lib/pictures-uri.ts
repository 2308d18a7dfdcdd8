import { pictureName, type PictureSource } from '@junk-journal/canvas';
import { Asset } from 'expo-asset';
import { useEffect, useState } from 'react';
import { fileShelf } from '@/stores/account';
import { paintUntilComplete } from './arrivals';
import { keepPicture, shelfNameOf, starterModuleOf } from './pictures-shelf';
import { serverAddress } from './server-address';

/**
 * An address for an `Image`, once there is one. A `full` picture is fetched and kept on the device.
 * For a `thumb`, an asset that is not on the device is shown from the server and not kept.
 */
export function usePictureUri(
  source: PictureSource | null | undefined,
  size: 'full' | 'thumb' = 'full',
): string | undefined {
  const { assetId, imageKey } = source ?? {};
  const name = pictureName({ assetId, imageKey });
  const starter = starterModuleOf({ assetId, imageKey });
  const [found, setFound] = useState<{ name: string; uri: string }>();

  useEffect(() => {
    if (!name || starter !== undefined) return;
    const picture = { assetId, imageKey };
    const outdated = new AbortController();
    void paintUntilComplete(async () => {
      const served =
        size === 'thumb' && !imageKey ? `${serverAddress}/api/assets/${assetId}/file?size=thumb` : undefined;
      const uri = (await fileShelf().uriOf(shelfNameOf(picture))) ?? served;
      if (uri && !outdated.signal.aborted) setFound({ name, uri });
      return uri ? [] : [() => keepPicture(picture)];
    }, outdated.signal);
    return () => outdated.abort();
  }, [name, assetId, imageKey, starter, size]);

  if (starter !== undefined) return Asset.fromModule(starter).uri;
  return found && found.name === name ? found.uri : undefined;
}
