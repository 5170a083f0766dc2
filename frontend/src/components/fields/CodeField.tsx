import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

/** For an invitation or recovery code, which the keyboard must not correct. */
export function CodeField<Values extends FieldValues>(field: TextFieldProps<Values>): ReactElement {
  return (
    <TextField {...field} autoCapitalize="characters" autoCorrect={false} autoComplete="off" />
  );
}
