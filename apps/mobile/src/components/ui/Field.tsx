import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space, themedStyles, typeScale, usePalette } from '@/theme';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** The label is for screen readers alone, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, error, hint, leading, trailing, style, ...props }: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondaryText}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            leading !== undefined && styles.afterLeading,
            trailing !== undefined && styles.beforeTrailing,
            error !== undefined && styles.invalid,
            style,
          ]}
          {...props}
        />
        {leading && <View style={styles.leading}>{leading}</View>}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error ? (
        <Text role="alert" variant="small" colour="error">
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" colour="secondaryText">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.xs },
  box: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    fontSize: typeScale.body.fontSize,
    color: palette.text,
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: 1,
    borderRadius: radius.input,
    outlineColor: palette.primaryStrong,
  },
  multiline: { minHeight: 120, paddingVertical: space.md, textAlignVertical: 'top' },
  afterLeading: { paddingLeft: 40 },
  beforeTrailing: { paddingRight: 48 },
  invalid: { borderColor: palette.error },
  leading: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: 2 },
}));
