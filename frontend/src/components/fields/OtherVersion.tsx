import { normalizeText } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../feedback/Callout';
import { AppText } from '../text/AppText';
import type { FieldProps } from './useField';

interface Props<Values extends FieldValues> extends Pick<
  FieldProps<Values, string>,
  'control' | 'name'
> {
  stored?: string;
}

/** Shows what the other parent has saved in a note that this one is rewriting, before it is replaced. */
export function OtherVersion<Values extends FieldValues>({
  control,
  name,
  stored,
}: Props<Values>): ReactElement | null {
  const { t } = useTranslation();
  const { defaultValues, isSubmitting } = useFormState({ control });
  const typed = normalizeText(useWatch({ control, name }));
  const opened = normalizeText(String(Reflect.get(defaultValues ?? {}, name)));
  if (!stored || isSubmitting || new Set([opened, typed, stored]).size < 3) return null;
  return (
    <Callout tone="problem" text={t('notes.changedMeanwhile')}>
      <AppText selectable>{stored}</AppText>
    </Callout>
  );
}
