import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} colour="secondaryText" />}
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            colour="secondaryText"
            onPress={() => onChangeText('')}
          />
        ) : undefined
      }
    />
  );
}
