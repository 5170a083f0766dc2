import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { warnBeforeUnload } from '../services/device/beforeUnload';
import { askToConfirm } from '../store/confirmationStore';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

export interface Editor<Values extends FieldValues> extends SubmitForm<Values> {
  /** Goes back without asking, as after a deletion. */
  leave: () => void;
}

/** A form that fills a screen: it goes back once saved, and asks before dropping typed text. */
export function useEditor<Values extends FieldValues>(
  initial: Values,
  save: (values: Values) => Promise<unknown>,
): Editor<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  function leave(): void {
    isFinished.current = true;
    // After a slow save the parent may already be elsewhere.
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useSubmitForm(initial, (values) => save(values).then(leave));

  const { isDirty } = form.formState;
  useEffect(() => (isDirty ? warnBeforeUnload() : undefined), [isDirty]);
  usePreventRemove(isDirty, ({ data }) => {
    if (isFinished.current) return navigation.dispatch(data.action);
    const question = {
      title: t('unsaved.title'),
      body: t('unsaved.body'),
      confirmLabel: t('unsaved.leave'),
    };
    void askToConfirm(question).then((isSure) => isSure && navigation.dispatch(data.action));
  });

  // The field that holds up the save may have scrolled out of sight.
  const hasProblems = Object.keys(form.formState.errors).length > 0;
  const failure = hasProblems ? t('fieldProblem.somewhere') : form.submit.failure;
  return { ...form, submit: { ...form.submit, failure }, leave };
}
