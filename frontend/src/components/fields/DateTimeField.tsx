import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { sendOnEnter } from '../../hooks/useSubmitForm';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './dateTimeInputProps';
import { FormField } from './FormField';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values, string> &
  Pick<DateTimeInputProps, 'mode' | 'latest'>;

/** A date or a time of day. */
export function DateTimeField<Values extends FieldValues>({
  mode,
  latest,
  ...field
}: Props<Values>): ReactElement {
  const { value, onChange, attach, frame } = useField<Values, string>(field);
  return (
    <FormField {...frame}>
      <DateTimeInput
        mode={mode}
        latest={latest}
        label={frame.label}
        value={value}
        onChange={onChange}
        isRefused={frame.problem !== undefined}
        inputProps={{ ...sendOnEnter(field.control), ref: attach }}
      />
    </FormField>
  );
}
