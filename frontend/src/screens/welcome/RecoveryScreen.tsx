import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/requestError';
import { ActionButton } from '../../components/buttons/ActionButton';
import { OperatorCard } from '../../components/cards/OperatorCard';
import { EmailField, PasswordField } from '../../components/fields/AccountFields';
import { CodeField } from '../../components/fields/CodeField';
import { Page } from '../../components/layout/Page';
import { AppText } from '../../components/text/AppText';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { recoverAccount } from '../../services/account';
import { setRecoveryEmail, useRecoveryStore } from '../../store/recoveryStore';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation();
  const initial = { email: useRecoveryStore((state) => state.email), code: '', password: '' };
  const { control, setError, submit } = useSubmitForm(initial, recover);
  useEffect(() => () => setRecoveryEmail(''), []);

  async function recover({ email, code, password }: typeof initial): Promise<void> {
    try {
      await recoverAccount(email, code, password);
    } catch (error) {
      // The usual words for this refusal speak of a password.
      if (!hasErrorCode(error, 'wrong_credentials')) throw error;
      setError('code', { message: t('welcome.recovery.mismatch') });
    }
  }

  return (
    <Page
      title={t('welcome.forgot')}
      footer={<ActionButton label={t('welcome.recovery.submit')} action={submit} />}
    >
      <AppText>{t('welcome.recovery.explanation')}</AppText>
      <OperatorCard details={['name', 'contact']} />
      <EmailField control={control} name="email" />
      <CodeField
        control={control}
        name="code"
        label={t('welcome.recovery.code')}
        placeholder={t('welcome.recovery.pattern')}
        rule={(typed) => (typed.trim() ? null : t('fieldProblem.required'))}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('settings.password.next')}
        isNew
        onSubmitEditing={() => void submit.run()}
      />
    </Page>
  );
}
