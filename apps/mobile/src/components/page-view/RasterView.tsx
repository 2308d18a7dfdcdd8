import type { Size } from '@junk-journal/canvas';
import { Image } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import type { Raster } from '@/lib/raster';
import { SharpCanvas } from './SharpCanvas';

interface RasterViewProps extends Size {
  raster: Raster;
}

export function RasterView({ raster, ...shown }: RasterViewProps) {
  const pixels = useMemo(() => ({ width: raster.width(), height: raster.height() }), [raster]);
  return (
    <SharpCanvas shown={shown} pixels={pixels}>
      <Image image={raster} x={0} y={0} {...pixels} />
    </SharpCanvas>
  );
}
