import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/fields/AccountFields';
import { EditorPage } from '../../components/layout/EditorPage';
import { Copy } from '../../components/text/Copy';
import { useEditor } from '../../hooks/useEditor';
import { changePassword } from '../../services/account';
import { showNotice } from '../../store/noticeStore';

export function PasswordChangeScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit } = useEditor({ current: '', next: '' }, async ({ current, next }) => {
    await changePassword(current, next);
    showNotice(t('settings.password.changed'));
  });
  return (
    <EditorPage title={t('settings.password.title')} submit={submit}>
      <Copy tone="muted">{t('settings.password.explanation')}</Copy>
      <PasswordField control={control} name="current" label={t('settings.password.current')} />
      <PasswordField
        control={control}
        name="next"
        label={t('settings.password.next')}
        isNew
        onSubmitEditing={() => void submit.run()}
      />
    </EditorPage>
  );
}
