import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette, type ColourName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

export function Icon({ name, size = 22, colour = 'text' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[colour]} />;
}
