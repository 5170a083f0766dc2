import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isSameValue } from '../api/edit';
import { warnBeforeUnload } from '../services/device/beforeUnload';
import { askToConfirm } from '../store/confirmationStore';
import { showToast } from '../store/toastStore';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

export interface Editor<Values extends FieldValues> extends SubmitForm<Values> {
  isDirty: boolean;
  /** Goes back without asking, as after a deletion. */
  leave: (way?: NavigationAction) => void;
}

/** A form that fills a screen: it goes back once saved, and asks before dropping typed text. */
export function useEditor<Values extends FieldValues>(
  initial: Values,
  save: (values: Values) => Promise<unknown>,
  confirmSave?: (values: Values) => Promise<boolean> | boolean,
): Editor<Values> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFinished = useRef(false);

  function leave(way: NavigationAction = CommonActions.goBack()): void {
    isFinished.current = true;
    // After a slow save the parent may already be elsewhere.
    if (navigation.isFocused()) navigation.dispatch(way);
  }

  const form = useSubmitForm(initial, async (values, { getValues, reset }) => {
    if (confirmSave && !(await confirmSave(values))) return;
    const sent = JSON.parse(JSON.stringify(getValues())) as Values;
    await save(values);
    if (isSameValue(getValues(), sent)) return leave();
    // What was typed during the save is not in it, so the form stays.
    reset(sent, { keepValues: true });
    showToast(t('unsaved.typedMeanwhile'));
  });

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
  return { ...form, submit: { ...form.submit, failure }, isDirty, leave };
}
