import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  onSubmit?: () => void;
}

/** A whole number, stepped or typed. A typed number that is out of range counts as the nearest one within it. */
export function Stepper({ label, value, min = 1, max, onChange, onSubmit }: StepperProps) {
  const [typed, setTyped] = useState<string>();

  function type(text: string) {
    const digits = text.replace(/\D/g, '');
    const number = Math.min(max, Math.max(min, Number(digits)));
    setTyped(Number(digits) > max ? String(max) : digits);
    if (digits) onChange(number);
  }

  function step(by: number) {
    setTyped(undefined);
    onChange(value + by);
  }

  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <IconButton icon="remove" label={`${label}: less`} disabled={value <= min} onPress={() => step(-1)} />
      <Field
        hideLabel
        selectTextOnFocus
        label={label}
        value={typed ?? String(value)}
        inputMode="numeric"
        returnKeyType="done"
        style={styles.number}
        onChangeText={type}
        onBlur={() => setTyped(undefined)}
        onSubmitEditing={onSubmit}
      />
      <IconButton icon="add" label={`${label}: more`} disabled={value >= max} onPress={() => step(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: { flex: 1 },
  number: {
    width: 76,
    minHeight: 44,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
