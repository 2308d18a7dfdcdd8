import type { Patch } from '@junk-journal/canvas';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { RasterView } from '@/components/page-view/RasterView';
import { notifyError } from '@/components/ui';
import { rasterOfPatch } from '@/lib/patches';
import { disposeOfRaster, type Raster } from '@/lib/raster';

interface PatchViewProps {
  patch: Patch;
  /** Points for each pixel. */
  scale: number;
  opacity?: number;
  testID?: string;
}

/** Shows a patch where it lies on its picture. The last one stays up until the next is ready. */
export function PatchView({ patch, scale, opacity, testID }: PatchViewProps) {
  const [shown, setShown] = useState<{ patch: Patch; raster: Raster }>();
  useEffect(() => {
    let isWanted = true;
    rasterOfPatch(patch).then(
      (raster) => (isWanted ? setShown({ patch, raster }) : disposeOfRaster(raster)),
      notifyError,
    );
    return () => void (isWanted = false);
  }, [patch]);
  useEffect(() => shown && (() => disposeOfRaster(shown.raster)), [shown]);

  if (!shown) return null;
  const { x, y, width, height } = shown.patch;
  return (
    <View
      testID={testID}
      style={{ position: 'absolute', left: x * scale, top: y * scale, opacity, pointerEvents: 'none' }}
    >
      <RasterView raster={shown.raster} width={width * scale} height={height * scale} />
    </View>
  );
}
