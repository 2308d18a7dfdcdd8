import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues, Parsed> extends FieldProps {
  control: Control<Values, unknown, Parsed>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Parsed>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
