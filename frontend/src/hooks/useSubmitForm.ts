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
import { RequestError, type RequestErrorCode } from '../api/requestError';
import { translate } from '../locales/i18n';
import { errorMessageOf } from '../services/errorMessages';
import { useAction, type Action } from './useAction';
import { useUpdateHold } from './useUpdateHold';

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: Action<[]>;
}

/** The server's refusals that are about one field, and what every form calls that field. */
const FIELD_OF_REFUSAL: Partial<Record<RequestErrorCode, string>> = {
  wrong_password: 'password',
  email_taken: 'email',
  invalid: 'code',
};

const submitOfForm = new WeakMap<object, Action<[]>>();
const justSubmitted = new WeakSet<object>();

/** True once after each submit, so that only one of a form's refused fields is scrolled to. */
export function takeFirstRefusal<Values extends FieldValues>(control: Control<Values>): boolean {
  return justSubmitted.delete(control);
}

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
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    // `useField` does it, since the library would pass over a field that is no text input.
    shouldFocusError: false,
  });
  useUpdateHold(form.formState.isDirty);

  async function sendAndPointAtFields(values: Values): Promise<void> {
    try {
      await send(values, form);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      const meant = FIELD_OF_REFUSAL[error.code];
      if (meant && meant in values) {
        return form.setError(meant as Path<Values>, { message: errorMessageOf(error) });
      }
      const refused = Object.entries(error.fields ?? {});
      for (const [name, problem] of refused.filter(([field]) => field in values)) {
        // The form itself checks for all the other problems, in better words.
        const message = translate(`fieldProblem.${problem === 'too_common' ? problem : 'refused'}`);
        form.setError(name as Path<Values>, { message });
      }
      throw error;
    }
  }

  const submit = useAction(() => {
    justSubmitted.add(form.control);
    return form.handleSubmit(sendAndPointAtFields)();
  });
  useEffect(() => void submitOfForm.set(form.control, submit));
  return { ...form, submit };
}
