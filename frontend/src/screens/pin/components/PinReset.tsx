import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { Panel } from '../../../components/cards/Panel';
import { PasswordField } from '../../../components/fields/AccountFields';
import { AppText } from '../../../components/text/AppText';
import { useSubmitForm } from '../../../hooks/useSubmitForm';
import { checkPassword } from '../../../services/account';
import { NewPin } from './NewPin';

/** A child holds the phone, so nothing may offer the saved password. Browsers ignore `off`. */
const NO_AUTOFILL = Platform.OS === 'web' ? 'new-password' : 'off';

/** The account's password, and then a new PIN. */
export function PinReset({ onSaved }: { onSaved: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isParent, setParent] = useState(false);
  const { control, submit } = useSubmitForm({ password: '' }, async ({ password }) => {
    await checkPassword(password);
    setParent(true);
  });

  if (isParent) return <NewPin onSaved={onSaved} />;
  return (
    <Panel>
      <AppText variant="heading" level={2}>
        {t('pin.passwordTitle')}
      </AppText>
      <PasswordField
        control={control}
        name="password"
        label={t('common.password')}
        hint={t('pin.passwordHint')}
        autoComplete={NO_AUTOFILL}
        onSubmitEditing={() => void submit.run()}
      />
      <ActionButton label={t('pin.continue')} action={submit} />
    </Panel>
  );
}
