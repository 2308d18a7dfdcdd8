import { Touchable } from '@/components/ui';
import { onPaper, radius, themedStyles, TOUCH_TARGET } from '@/theme';
import { colourName } from './colour-palettes';
import { ColourDot } from './ColourDot';

interface SwatchProps {
  colour: string | null;
  chosen: boolean;
  onPress: () => void;
}

export function Swatch({ colour, chosen, onPress }: SwatchProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={colour === null ? 'None' : colourName(colour)}
      style={[styles.swatch, chosen && styles.chosen]}
      onPress={onPress}
    >
      <ColourDot colour={colour} size={34} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: onPaper.clear,
  },
  chosen: { borderColor: palette.primaryStrong },
}));
