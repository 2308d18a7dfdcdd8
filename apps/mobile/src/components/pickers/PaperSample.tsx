import { paperMarkings } from '@junk-journal/canvas';
import type { Background } from '@junk-journal/records';
import Svg, { Path, Rect } from 'react-native-svg';
import { radius, usePalette } from '@/theme';

interface PaperSampleProps {
  paper: Background;
}

/** A corner of the paper, magnified so that its markings show. */
const SPACING = 120;
const CORNER = { x: SPACING / 2, y: SPACING / 2, width: 6 * SPACING, height: 3 * SPACING };
const WIDTH = 52;
const MAGNIFIED = CORNER.width / WIDTH;

export function PaperSample({ paper: { type, colour, lineColour } }: PaperSampleProps) {
  const markings = paperMarkings({ type, spacing: SPACING });
  return (
    <Svg width={WIDTH} height={CORNER.height / MAGNIFIED} viewBox={Object.values(CORNER).join(' ')}>
      <Rect
        {...CORNER}
        rx={radius.page * MAGNIFIED}
        fill={colour}
        stroke={usePalette().outline}
        strokeWidth={MAGNIFIED}
      />
      {markings && (
        <Path
          d={markings.path}
          stroke={lineColour}
          strokeWidth={markings.lineWidth * MAGNIFIED * 0.6}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
