import type { ValidationResult } from '@aile-panosu/core';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { translate } from '../../locales/i18n';

/** One of core's `fieldRules`, or a check that gives its own message, or null where all is well. */
type Rule<Value, Values> = (
  value: Value,
  values: Values,
) => ValidationResult<unknown> | string | null;

export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
  rule?: Rule<Value, Values>;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Lets the form move to the first field that has a problem. */
  attach: RefCallBack;
  frame: { label: string; hint?: string; problem?: string };
}

function verdictOf(checked: ValidationResult<unknown> | string | null): string | true {
  if (typeof checked === 'string') return checked;
  if (checked === null || 'value' in checked) return true;
  return translate(`fieldProblem.${checked.problem}`, { limit: checked.limit });
}

export function useField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  rule,
}: FieldProps<Values, Value>): Field<Value> {
  const validate = (value: Value, values: Values): string | true =>
    verdictOf(rule?.(value, values) ?? null);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  return {
    value: field.value,
    onChange: field.onChange,
    attach: field.ref,
    frame: { label, hint, problem: fieldState.error?.message },
  };
}
