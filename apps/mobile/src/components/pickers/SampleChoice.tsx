import { View, StyleSheet } from 'react-native';
import { ToolButton, type ToolButtonProps } from './ToolButton';

export interface SampleOption<Value> {
  value: Value;
  label: string;
  sample: ToolButtonProps['icon'];
  /** The sample says it all, so only a screen reader gets the label. */
  captionless?: boolean;
  locked?: boolean;
}

interface SampleChoiceProps<Value> {
  label: string;
  options: readonly SampleOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of several, each shown as itself. */
export function SampleChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SampleChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ value: option, sample, ...button }) => (
        <ToolButton
          key={option}
          role="radio"
          aria-checked={option === value}
          active={option === value}
          icon={sample}
          onPress={() => onChange(option)}
          {...button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexGrow: 1, flexDirection: 'row' } });
