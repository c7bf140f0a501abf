import { useField } from 'react-final-form';
import { TextField } from './TextField';

/** A `TextField` bound to the react-final-form field `name`. Its error shows once the field is left or submitted. */
export function FormTextField({ name, ...fieldProps }) {
  const { input, meta } = useField(name, { parse: (text) => text });
  const submitError = meta.dirtySinceLastSubmit ? undefined : meta.submitError;
  return (
    <TextField
      value={input.value}
      onChangeText={input.onChange}
      onFocus={input.onFocus}
      onBlur={input.onBlur}
      error={meta.touched ? (meta.error ?? submitError) : undefined}
      {...fieldProps}
    />
  );
}
