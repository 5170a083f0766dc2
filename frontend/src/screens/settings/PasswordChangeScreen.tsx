import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoReplyError } from '../../api/requestError';
import { Callout } from '../../components/feedback/Callout';
import { PasswordField } from '../../components/fields/AccountFields';
import { EditorPage } from '../../components/layout/EditorPage';
import { AppText } from '../../components/text/AppText';
import { useEditor } from '../../hooks/useEditor';
import { changePassword } from '../../services/account';
import { showToast } from '../../store/toastStore';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const [unanswered, setUnanswered] = useState<string>();
  const form = useEditor({ password: '', newPassword: '' }, async ({ password, newPassword }) => {
    await changePassword(password, newPassword, unanswered).catch((error: unknown) => {
      if (error instanceof NoReplyError) setUnanswered(newPassword);
      throw error;
    });
    showToast(t('settings.password.changed'));
  });
  const { control, submit } = form;
  return (
    <EditorPage title={t('settings.password.title')} editor={form}>
      <AppText tone="muted">{t('settings.password.explanation')}</AppText>
      {unanswered && <Callout text={t('settings.password.unanswered')} />}
      <PasswordField control={control} name="password" label={t('settings.password.current')} />
      <PasswordField
        control={control}
        name="newPassword"
        label={t('settings.password.next')}
        isNew
        onSubmitEditing={() => void submit.run()}
      />
    </EditorPage>
  );
}
