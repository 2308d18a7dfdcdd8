import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '@/components/ui';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<FormFieldProps<Values, Parsed>, 'label'>,
) {
  return (
    <FormField
      label="E-mail"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
