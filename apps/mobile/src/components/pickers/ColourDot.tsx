import { View } from 'react-native';
import { radius, themedStyles } from '@/theme';

interface ColourDotProps {
  /** Null is no colour at all: a struck-out ring. */
  colour: string | null;
  size: number;
}

export function ColourDot({ colour, size }: ColourDotProps) {
  const styles = useStyles();
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: colour ?? undefined }]}>
      {colour === null && <View style={styles.strike} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dot: {
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: `${palette.outline}99`,
  },
  strike: { height: 2, backgroundColor: palette.accent, transform: [{ rotate: '-45deg' }] },
}));
