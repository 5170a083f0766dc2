import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipRow } from '../buttons/ChipRow';
import type { Choice } from '../buttons/ChoiceChip';
import { FormField } from './FormField';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  choices: readonly Choice<string>[];
}

export function SelectField<Values extends FieldValues>({
  choices,
  ...field
}: Props<Values>): ReactElement {
  const { value, onChange, frame } = useField<Values, string>(field);
  return (
    <FormField {...frame}>
      <ChipRow wrap label={frame.label} choices={choices} value={value} onChange={onChange} />
    </FormField>
  );
}
