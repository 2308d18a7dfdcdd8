import { colord } from 'colord';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { coloursIn, PALETTE_NAMES, type PaletteName } from './colour-palettes';
import { ColourSheet } from './ColourSheet';
import { legibleOn } from './legible';
import { recentColours, rememberColour } from './recent-colours';
import { Swatch } from './Swatch';

export interface ColourPickerProps {
  label?: string;
  value: string | null;
  /** The palette that the row starts with. */
  lead?: PaletteName;
  /** What the colour goes on. The row then starts with colours that show there. */
  ground?: string;
  onChange: (colour: string) => void;
  /** While a finger moves over the spectrum. */
  onPreview?: (colour: string) => void;
  /** Offers "None". */
  onClear?: () => void;
}

const RECENT_IN_ROW = 2;

/** One row of swatches, and a button for every palette, the recent colours and any other colour. */
export function ColourPicker({
  label = 'Colour',
  value,
  ground,
  lead = ground && colord(ground).isDark() ? 'Pastels' : 'Inks',
  onChange,
  onPreview,
  onClear,
}: ColourPickerProps) {
  const [isOpen, setOpen] = useState(false);
  const current = value?.toLowerCase() ?? null;
  // Fixed as the row appears, so that no swatch moves from under the finger.
  const [first] = useState(() => {
    const recent = recentColours().filter((colour) => !ground || legibleOn(ground, colour) === colour);
    return [...(current ? [current] : []), ...recent.slice(0, RECENT_IN_ROW)];
  });
  const offered = [...new Set([...first, ...[lead, ...PALETTE_NAMES].flatMap(coloursIn)])];
  const colours = current && !offered.includes(current) ? [current, ...offered] : offered;

  function choose(colour: string): void {
    rememberColour(colour);
    onChange(colour);
  }

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {onClear && <Swatch colour={null} chosen={current === null} onPress={onClear} />}
        {colours.map((colour) => (
          <Swatch key={colour} colour={colour} chosen={colour === current} onPress={() => choose(colour)} />
        ))}
      </ScrollView>
      <IconButton
        icon="color-palette-outline"
        label="More colours"
        colour="primaryStrong"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ColourSheet
          title={label}
          value={current}
          onChange={choose}
          onPreview={onPreview}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
