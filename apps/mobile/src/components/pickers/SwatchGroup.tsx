import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';
import { PALETTE_LENGTH } from './colour-palettes';
import { Swatch } from './Swatch';

interface SwatchGroupProps {
  label: string;
  titled?: boolean;
  colours: readonly string[];
  value: string | null;
  onChange: (colour: string) => void;
}

export function SwatchGroup({ label, titled, colours, value, onChange }: SwatchGroupProps) {
  return (
    <>
      {titled && (
        <Text aria-hidden variant="caption" colour="secondaryText" style={styles.title}>
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {colours.map((colour) => (
          <View key={colour} style={styles.cell}>
            <Swatch colour={colour} chosen={colour === value} onPress={() => onChange(colour)} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, marginLeft: space.sm },
  swatches: { flexDirection: 'row' },
  cell: { width: `${100 / PALETTE_LENGTH}%`, alignItems: 'center' },
});
