import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, usePalette } from '@/theme';
import { Text } from './Text';

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** The value in words, such as "40%". */
  reading?: string;
  /** While the thumb moves. */
  onChange: (value: number) => void;
  /** Once, when it is let go. */
  onSettle?: (value: number) => void;
}

export function Slider({ label, value, min, max, step = 1, reading = String(value), onChange, onSettle }: SliderProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Text variant="small" colour="secondaryText" style={styles.label}>
        {label}
      </Text>
      <NativeSlider
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={reading}
        tapToSeek
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.border}
        thumbTintColor={palette.primaryStrong}
        style={styles.slider}
        onValueChange={onChange}
        onSlidingComplete={onSettle}
      />
      <Text variant="label" tabular style={styles.reading}>
        {reading}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { minWidth: 56 },
  slider: { flex: 1, height: TOUCH_TARGET },
  reading: { minWidth: 40, textAlign: 'right' },
});
