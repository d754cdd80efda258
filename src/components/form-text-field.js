import { useController } from 'react-hook-form';

import TextField from './ui/text-field';

/** The field `name` of a react-hook-form `control`. `validate(text)` returns true or a message. */
export default function FormTextField({ control, name, validate, ...fieldProps }) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
