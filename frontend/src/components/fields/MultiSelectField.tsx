import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useOfferedChoices } from '../../hooks/useOfferedChoices';
import { translate } from '../../locales/i18n';
import { ChoiceChip, type Choice } from '../buttons/ChoiceChip';
import { Row } from '../layout/Stack';
import { FormField } from './FormField';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues, Value> extends FieldProps<Values, Value[]> {
  choices: readonly Choice<Value>[];
  isDense?: boolean;
  /** Shortcuts, above the chips. */
  children?: ReactNode;
}

export const atLeastOne = (chosen: unknown[]): string | null =>
  chosen.length > 0 ? null : translate('fieldProblem.choose_one');

/** One or more of the choices, kept in the order in which they are offered. */
export function MultiSelectField<Values extends FieldValues, Value>({
  choices,
  isDense,
  children,
  ...field
}: Props<Values, Value>): ReactElement {
  const {
    value: chosen,
    onChange,
    frame,
  } = useField<Values, Value[]>({ ...field, rule: atLeastOne });
  const offered = choices.map(({ value }) => value);
  useOfferedChoices(chosen, offered, onChange);
  const toggle = (tapped: Value): void =>
    onChange(offered.filter((value) => chosen.includes(value) !== (value === tapped)));
  return (
    <FormField {...frame}>
      {children}
      <Row role="group" aria-label={frame.label} gap="sm" wrap style={isDense && { gap: 3 }}>
        {choices.map(({ value, ...chip }) => (
          <ChoiceChip
            key={String(value)}
            {...chip}
            role="checkbox"
            isDense={isDense}
            isChosen={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
      </Row>
    </FormField>
  );
}
