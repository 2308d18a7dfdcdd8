import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

/** The outline of something that is still loading. */
export function Skeleton({ style }: SkeletonProps) {
  return <View aria-hidden style={[useStyles().block, style]} />;
}

const useStyles = themedStyles((palette) => ({
  block: { borderRadius: radius.card, backgroundColor: palette.border },
}));
