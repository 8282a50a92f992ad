import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /**
   * The user's words for an invalid value, since a schema's messages are technical. A function receives
   * the error's type: a zod issue code such as `too_big`, or the type given to `setError`.
   */
  errorText: string | ((errorType: string) => string);
} & Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'errorText' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  errorText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const getErrorText = typeof errorText === 'string' ? () => errorText : errorText;

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={error && getErrorText(error.type)}
    />
  );
}
