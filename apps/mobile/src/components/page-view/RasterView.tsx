import type { Size } from '@junk-journal/canvas';
import { Canvas, Image } from '@shopify/react-native-skia';
import type { Raster } from '@/lib/raster';

export interface RasterViewProps extends Size {
  raster: Raster;
}

export function RasterView({ raster, width, height }: RasterViewProps) {
  return (
    <Canvas style={{ width, height }}>
      <Image image={raster} x={0} y={0} width={width} height={height} fit="fill" />
    </Canvas>
  );
}
