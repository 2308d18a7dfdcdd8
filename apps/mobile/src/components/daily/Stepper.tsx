import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { space } from '@/theme';

interface StepperProps {
  title: string;
  unit: 'month' | 'year';
  onStep: (step: number) => void;
  children?: ReactNode;
}

/** A card's heading, with buttons for the period before and after. */
export function Stepper({ title, unit, onStep, children }: StepperProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-live="polite" variant="strong" style={styles.title}>
        {title}
      </Text>
      {children}
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        colour="secondaryText"
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        colour="secondaryText"
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: space.lg },
  title: { flex: 1 },
});
