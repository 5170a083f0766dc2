import type { ValidationResult } from '@aile-panosu/core';
import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';
import { Keyboard, type View } from 'react-native';
import { takeFirstRefusal } from '../../hooks/useSubmitForm';
import { translate } from '../../locales/i18n';
import { useReveal } from '../layout/RevealingScrollView';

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
  /** For a text input, so that the form can put the cursor in it. */
  attach: RefCallBack;
  /** The props of its `FormField`. */
  frame: { label: string; hint?: string; problem?: string; ref: Ref<View> };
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
  const { field, fieldState, formState } = useController({ control, name, rules: { validate } });
  const { error } = fieldState;
  const frameRef = useRef<View>(null);
  const reveal = useReveal();

  // Effects run in the order of the page, so the first field to ask is the topmost.
  const showRefusal = useEffectEvent(() => {
    if (!error || !takeFirstRefusal(control)) return;
    if (error.ref?.focus) error.ref.focus();
    else if (Keyboard.isVisible()) Keyboard.dismiss();
    reveal(frameRef.current);
  });
  useEffect(() => showRefusal(), [formState.submitCount]);

  return {
    value: field.value,
    onChange: field.onChange,
    attach: field.ref,
    frame: { label, hint, problem: error?.message, ref: frameRef },
  };
}
