import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from '../../../components/ui';

interface FormTextFieldProps<Values extends FieldValues> extends ComponentProps<
  typeof TextField
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  validate: (text: string) => true | string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  validate,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => validate(text) },
  });

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
