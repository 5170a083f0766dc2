import { useEffect } from 'react';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import { RequestError } from '../api/requestError';
import { translate } from '../locales/i18n';
import { useAction, type Action } from './useAction';
import { useUpdateHold } from './useUpdateHold';

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: Action<[]>;
}

const submitOfForm = new WeakMap<object, Action<[]>>();

/** In a browser Enter sends the form. A phone's return key only puts the keyboard away. */
export function sendOnEnter<Values extends FieldValues>(control: Control<Values>): TextInputProps {
  if (Platform.OS !== 'web') return {};
  return { blurOnSubmit: false, onSubmitEditing: () => void submitOfForm.get(control)?.run() };
}

/** A form that is sent to the server. It keeps what was typed, whatever goes wrong. */
export function useSubmitForm<Values extends FieldValues>(
  initial: Values,
  send: (values: Values, form: UseFormReturn<Values>) => unknown,
): SubmitForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });
  useUpdateHold(form.formState.isDirty);

  async function sendAndPointAtFields(values: Values): Promise<void> {
    try {
      await send(values, form);
    } catch (error) {
      const refused = error instanceof RequestError ? Object.entries(error.fields ?? {}) : [];
      for (const [name, problem] of refused.filter(([field]) => field in values)) {
        // The form itself checks for all the other problems, in better words.
        const message = translate(`fieldProblem.${problem === 'too_common' ? problem : 'refused'}`);
        form.setError(name as Path<Values>, { message });
      }
      throw error;
    }
  }

  const submit = useAction(() => form.handleSubmit(sendAndPointAtFields)());
  useEffect(() => void submitOfForm.set(form.control, submit));
  return { ...form, submit };
}
