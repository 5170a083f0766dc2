import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { sendOnEnter } from '../../hooks/useSubmitForm';
import { FieldFrame } from './FieldFrame';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './momentInputProps';
import { useField, type FieldProps } from './useField';

type Props<Values extends FieldValues> = FieldProps<Values, string> &
  Pick<MomentInputProps, 'mode' | 'latest'>;

/** A date or a time of day. */
export function MomentField<Values extends FieldValues>({
  mode,
  latest,
  ...field
}: Props<Values>): ReactElement {
  const { value, onChange, frame } = useField<Values, string>(field);
  return (
    <FieldFrame {...frame}>
      <MomentInput
        mode={mode}
        latest={latest}
        label={frame.label}
        value={value}
        onChange={onChange}
        textBox={sendOnEnter(field.control)}
      />
    </FieldFrame>
  );
}
