import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, usePalette } from '@/theme';
import type { SliderTrackProps } from './slider-track-props';

export function SliderTrack({ label, value, min, max, step, reading, onChange, onSettle }: SliderTrackProps) {
  const palette = usePalette();
  // A value that arrives a frame late would pull the thumb back from under the finger.
  const [heldAt, setHeldAt] = useState<number>();
  const isHeld = useRef(false);

  function hold(at: number | undefined): void {
    isHeld.current = at !== undefined;
    setHeldAt(at);
  }

  function move(next: number): void {
    onChange(next);
    // A screen reader moves the thumb without taking hold of it or letting go.
    if (!isHeld.current) onSettle?.(next);
  }

  return (
    <NativeSlider
      // A native control does not read the `aria-` props.
      accessibilityLabel={label}
      accessibilityValue={{ text: reading }}
      tapToSeek
      value={heldAt ?? value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      minimumTrackTintColor={palette.primary}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.primaryStrong}
      style={styles.track}
      onSlidingStart={() => hold(value)}
      onValueChange={move}
      onSlidingComplete={(settled) => {
        hold(undefined);
        onSettle?.(settled);
      }}
    />
  );
}

const styles = StyleSheet.create({ track: { flex: 1, height: TOUCH_TARGET } });
