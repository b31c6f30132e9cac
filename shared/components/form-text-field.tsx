import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { useProblemMessages } from '@/shared/i18n';

import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/**
 * A `TextField` bound to react-hook-form. The schema's messages are field error codes such as
 * `required`, so the form's errors and the server's get the same sentences.
 */
export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  onChangeText,
  onBlur,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>) {
  const { getFieldMessage } = useProblemMessages();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      error={error?.message && getFieldMessage(name, error.message)}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
