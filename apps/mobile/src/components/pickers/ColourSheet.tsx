import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments, Sheet } from '@/components/ui';
import { space } from '@/theme';
import { COLOUR_PALETTES, coloursIn, PALETTE_NAMES } from './colour-palettes';
import { ColourMixer } from './ColourMixer';
import { recentColours } from './recent-colours';
import { SwatchGroup } from './SwatchGroup';

interface ColourSheetProps {
  title: string;
  value: string | null;
  onChange: (colour: string) => void;
  onPreview?: (colour: string) => void;
  onClose: () => void;
}

const VIEWS = [
  { value: 'palettes', label: 'Palettes' },
  { value: 'mixer', label: 'Any colour' },
] as const;

export function ColourSheet({ title, value, onChange, onPreview, onClose }: ColourSheetProps) {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('palettes');
  const [recent] = useState(recentColours);
  const choice = { value, onChange };
  return (
    <Sheet clear title={title} onClose={onClose}>
      <Segments asTabs label="Colours" options={VIEWS} value={view} onChange={setView} />
      {view === 'mixer' ? (
        <ColourMixer
          value={value ?? COLOUR_PALETTES.Papers.White}
          onChange={onChange}
          onPreview={onPreview}
        />
      ) : (
        <View style={styles.palettes}>
          {PALETTE_NAMES.map((name) => (
            <SwatchGroup key={name} label={name} colours={coloursIn(name)} {...choice} />
          ))}
          {recent.length > 0 && <SwatchGroup titled label="Recent" colours={recent} {...choice} />}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ palettes: { marginHorizontal: -space.sm } });
