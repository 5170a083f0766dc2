import { fieldRules } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'label'>;

export function FamilyNameField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('setup.familyName')}
      placeholder={t('setup.familyNameExample')}
      rule={fieldRules.name}
      autoCapitalize="words"
      autoComplete="off"
    />
  );
}

export function OwnNameField<Values extends FieldValues>(field: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('setup.ownName')}
      hint={t('setup.ownNameHint')}
      rule={fieldRules.optionalName}
      autoCapitalize="words"
      autoComplete="given-name"
    />
  );
}
