import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import type { SliderTrackProps } from './slider-track-props';
import { SliderTrack } from './SliderTrack';
import { Text } from './Text';

export type SliderProps = Omit<SliderTrackProps, 'step' | 'reading'> & Partial<SliderTrackProps>;

export function Slider({ step = 1, reading, ...track }: SliderProps) {
  const words = reading ?? String(track.value);
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="small" colour="secondaryText" style={styles.label}>
        {track.label}
      </Text>
      <SliderTrack {...track} step={step} reading={words} />
      <Text aria-hidden variant="label" tabular style={styles.reading}>
        {words}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 56, maxWidth: '35%' },
  reading: { minWidth: 40, textAlign: 'right' },
});
