import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { sendOnEnter } from '../../hooks/useSubmitForm';
import { Row } from '../layout/Stack';
import { AppTextInput } from './AppTextInput';
import { FormField } from './FormField';
import { useField, type FieldProps } from './useField';

export interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values, string>, TextInputProps {
  /** Buttons beside the box. */
  trailing?: ReactNode;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  rule,
  trailing,
  ...input
}: TextFieldProps<Values>): ReactElement {
  const { value, onChange, attach, frame } = useField<Values, string>({
    control,
    name,
    label,
    hint,
    rule,
  });
  return (
    <FormField {...frame}>
      <Row gap="sm">
        <AppTextInput
          {...sendOnEnter(control)}
          {...input}
          ref={attach}
          label={label}
          value={value}
          onChangeText={onChange}
          isRefused={frame.problem !== undefined}
        />
        {trailing}
      </Row>
    </FormField>
  );
}
