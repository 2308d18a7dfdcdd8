import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, usePalette, type ColourName } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  colour?: ColourName;
  centred?: boolean;
  /** Digits of one width, for counts. */
  tabular?: boolean;
}

export function Text({ variant = 'body', colour = 'text', centred, tabular, style, ...props }: TextProps) {
  const color = usePalette()[colour];
  return (
    <NativeText
      style={[variants[variant], { color }, centred && styles.centred, tabular && styles.tabular, style]}
      {...props}
    />
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
