import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { space } from '@/theme';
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
          <Swatch key={colour} colour={colour} chosen={colour === value} onPress={() => onChange(colour)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.sm, marginLeft: space.xs },
  swatches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
