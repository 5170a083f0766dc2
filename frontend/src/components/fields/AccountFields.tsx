import { fieldRules, LIMITS } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { TextField, type TextFieldProps } from './TextField';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField<Values extends FieldValues>(
  field: Omit<TextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...AS_TYPED}
      {...field}
      label={t('common.email')}
      rule={fieldRules.email}
      autoComplete="email"
      // A browser's e-mail input would turn a domain typed with ı or İ into punycode.
      inputMode={Platform.OS === 'web' ? 'text' : 'email'}
    />
  );
}

interface PasswordProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** A password being chosen, which must meet the rules. */
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: PasswordProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const filledIn = (typed: string): string | null => (typed ? null : t('fieldProblem.required'));
  return (
    <TextField
      {...AS_TYPED}
      hint={isNew ? t('fieldProblem.too_short', { limit: LIMITS.passwordMinLength }) : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...field}
      rule={isNew ? fieldRules.password : filledIn}
      secureTextEntry={!isShown}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hideTyped' : 'common.showTyped')}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
