import { View, type ViewProps } from 'react-native';
import { radius, shadow, space, themedStyles } from '@/theme';

interface CardProps extends ViewProps {
  /** No padding, for rows that run edge to edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, !flush && styles.padded, style]} {...props} />;
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
