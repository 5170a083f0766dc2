import { useEffect, useRef } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';
import { isSameValue } from '../api/edit';

/** Untouched fields follow what the other parent saves meanwhile. */
export function useStoredValues<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  stored: Partial<Values> = {},
): void {
  const seen = useRef(stored);
  const { isSubmitting } = form.formState;
  useEffect(() => {
    // During a save, a changed field counts as typed.
    if (isSubmitting) return;
    const fields = Object.entries(stored) as [Path<Values>, PathValue<Values, Path<Values>>][];
    for (const [name, value] of fields) {
      const before = seen.current[name];
      if (isSameValue(value, before) || !isSameValue(form.getValues(name), before)) continue;
      // The form's own save, after which the field was changed back.
      if (isSameValue(value, Reflect.get(form.formState.defaultValues ?? {}, name))) continue;
      // A reset keeps the form clean, but skips a field that is folded away.
      form.setValue(name, value);
      form.resetField(name, { defaultValue: value });
    }
    seen.current = stored;
  });
}
