import { ScrollView, View } from 'react-native';
import { Touchable } from '@/components/ui';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { SHAPE_COLOURS, type ShapeColour } from './shape-presets';

interface ShapeColoursProps {
  value: ShapeColour;
  onChange: (colour: ShapeColour) => void;
}

export function ShapeColours({ value, onChange }: ShapeColoursProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Colour"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {SHAPE_COLOURS.map((colour) => (
        <Touchable
          key={colour.name}
          role="radio"
          aria-label={colour.name}
          aria-checked={colour === value}
          style={styles.target}
          onPress={() => onChange(colour)}
        >
          <View
            style={[styles.swatch, { backgroundColor: colour.fill }, colour === value && styles.chosen]}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { paddingHorizontal: space.sm },
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  swatch: { width: 28, height: 28, borderRadius: radius.round, borderWidth: 1, borderColor: palette.outline },
  chosen: { outlineWidth: 2, outlineOffset: 2, outlineStyle: 'solid', outlineColor: palette.primaryStrong },
}));
