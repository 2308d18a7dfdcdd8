import { shapePath } from '@junk-journal/canvas';
import type { ShapePayload } from '@junk-journal/records';
import Svg, { Path } from 'react-native-svg';

interface ShapePictureProps {
  shape: ShapePayload;
  size: number;
}

/** Room around the shape, so that the tile's heart covers little of it. */
const FRAME = 1.3;

export function ShapePicture({ shape, size }: ShapePictureProps) {
  const side = Math.max(shape.width, shape.height) * FRAME;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`${-side / 2} ${-side / 2} ${side} ${side}`}
      style={{ pointerEvents: 'none' }}
    >
      <Path
        d={shapePath(shape)}
        fill={shape.fill ?? 'none'}
        fillRule="evenodd"
        stroke={shape.borderColour}
        strokeWidth={shape.borderWidth && Math.max(shape.borderWidth, side / size)}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
