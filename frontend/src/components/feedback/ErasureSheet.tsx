import type { ParentRole } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { eraseMyData } from '../../services/account';
import { showToast } from '../../store/toastStore';
import { ActionButton } from '../buttons/ActionButton';
import { PasswordField } from '../fields/AccountFields';
import { CheckboxRow } from '../fields/CheckboxRow';
import { AppText } from '../text/AppText';
import { NoteCountsNotice } from './NoteCountsNotice';
import { Sheet } from './Sheet';

interface Props {
  /** A role stands for one parent of two. */
  standing: 'noFamily' | 'soleParent' | ParentRole;
  onClose: () => void;
}

export function ErasureSheet({ standing, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const hasFamily = standing !== 'noFamily';
  const { control, setValue, submit } = useSubmitForm(
    { password: '', withLogin: !hasFamily },
    async ({ password, withLogin }) => {
      await eraseMyData(password, withLogin);
      showToast(t(withLogin ? 'settings.erasure.loginErased' : 'settings.erasure.erased'));
    },
  );
  const withLogin = useWatch({ control, name: 'withLogin' });

  return (
    <Sheet
      title={t(hasFamily ? 'settings.erasure.title' : 'settings.erasure.loginTitle')}
      onClose={onClose}
    >
      <AppText>{t(`settings.erasure.consequence.${standing}`)}</AppText>
      {hasFamily && standing !== 'soleParent' && <NoteCountsNotice />}
      <PasswordField control={control} name="password" label={t('settings.erasure.password')} />
      {hasFamily && (
        <>
          <CheckboxRow
            label={t('settings.erasure.withLogin')}
            value={withLogin}
            onChange={(isTicked) => setValue('withLogin', isTicked)}
          />
          <AppText variant="small" tone="muted" aria-live="polite">
            {t(withLogin ? 'settings.erasure.loginGoes' : 'settings.erasure.loginStays')}
          </AppText>
        </>
      )}
      <ActionButton variant="danger" label={t('settings.erasure.confirm')} action={submit} />
    </Sheet>
  );
}
