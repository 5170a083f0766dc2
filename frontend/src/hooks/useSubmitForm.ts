import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { CallFailure } from '../api/callFailure';
import { translate } from '../locales/i18n';
import { useAction, type Action } from './useAction';

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: Action<[]>;
}

/** A form that is sent to the server. It keeps what was typed, whatever goes wrong. */
export function useSubmitForm<Values extends FieldValues>(
  initial: Values,
  send: (values: Values) => Promise<unknown>,
): SubmitForm<Values> {
  const form = useForm<Values>({ defaultValues: initial as DefaultValues<Values> });

  async function sendAndPointAtFields(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const refused = error instanceof CallFailure ? Object.keys(error.fields ?? {}) : [];
      for (const name of refused.filter((field) => field in values)) {
        form.setError(name as Path<Values>, { message: translate('fieldProblem.refused') });
      }
      throw error;
    }
  }

  const submit = useAction(() => form.handleSubmit(sendAndPointAtFields)());
  return { ...form, submit };
}
