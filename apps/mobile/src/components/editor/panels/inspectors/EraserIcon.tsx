import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/theme';

export function EraserIcon() {
  const palette = usePalette();
  return (
    <Svg
      width={26}
      height={26}
      viewBox="0 0 24 24"
      stroke={palette.text}
      strokeWidth={1.3}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      <Path d="M14 3.5 21 10.5 14.5 17 7.5 10Z" fill={palette.accentTint} />
      <Path d="M7.5 10 3 14.5 8.5 20h3l3-3M8.5 20H20" fill="none" />
    </Svg>
  );
}
