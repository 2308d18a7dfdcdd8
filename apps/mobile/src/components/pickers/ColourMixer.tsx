import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Spectrum, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { Field } from '@/components/ui';
import { radius, space, TOUCH_TARGET } from '@/theme';
import { ColourDot } from './ColourDot';
import { typedColour } from './typed-colour';

interface ColourMixerProps {
  value: string;
  onChange: (colour: string) => void;
  onPreview?: (colour: string) => void;
}

const WHOLE_CODE = /^\s*#?[0-9a-f]{6}\s*$/i;

export function ColourMixer({ value, onChange, onPreview }: ColourMixerProps) {
  const [typed, setTyped] = useState<{ text: string; error?: string }>();

  function type(text: string): void {
    setTyped({ text });
    const colour = WHOLE_CODE.test(text) && typedColour(text);
    if (colour) onChange(colour);
  }

  function finishTyping(): void {
    if (!typed) return;
    const colour = typedColour(typed.text);
    if (!colour) return setTyped({ ...typed, error: 'Type a code like #c4673f, or a name like teal' });
    setTyped(undefined);
    if (colour !== value) onChange(colour);
  }

  return (
    <View style={styles.mixer}>
      <Spectrum
        value={value}
        boundedThumb
        thumbSize={28}
        sliderThickness={TOUCH_TARGET}
        thumbAnimationDuration={0}
        style={styles.mixer}
        onChangeJS={({ hex }) => onPreview?.(hex)}
        onCompleteJS={({ hex }) => {
          setTyped(undefined);
          onChange(hex);
        }}
      >
        <Panel1 accessibilityLabel="Shade" style={styles.shades} />
        <HueSlider accessibilityLabel="Hue" style={styles.hues} />
      </Spectrum>
      <Field
        label="Colour code"
        hideLabel
        value={typed?.text ?? value}
        error={typed?.error}
        leading={<ColourDot colour={value} size={22} />}
        maxLength={40}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        onChangeText={type}
        onBlur={finishTyping}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mixer: { gap: space.md },
  shades: { height: 128, borderRadius: radius.card },
  hues: { borderRadius: radius.card },
});
