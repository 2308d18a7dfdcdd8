import { PAGE_BOX, paperMarkings } from '@junk-journal/canvas';
import type { Background } from '@junk-journal/records';
import { memo, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

interface PaperProps {
  background: Background;
  /** Without it, the paper fills its parent. */
  width?: number;
}

export const Paper = memo(function Paper({ background, width }: PaperProps) {
  const { type, spacing, colour, lineColour } = background;
  const markings = useMemo(() => paperMarkings({ type, spacing }), [type, spacing]);
  return (
    <Svg
      width={width ?? '100%'}
      height={width === undefined ? '100%' : (width * PAGE_BOX.height) / PAGE_BOX.width}
      viewBox={`0 0 ${PAGE_BOX.width} ${PAGE_BOX.height}`}
    >
      <Rect {...PAGE_BOX} fill={colour} />
      {markings && (
        <Path
          d={markings.path}
          fill="none"
          stroke={lineColour}
          strokeWidth={markings.lineWidth}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
});
