import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { Section } from '../../../components/layout/Section';
import { useUnsentMarkCount } from '../../../hooks/data';
import { signOut } from '../../../services/account';
import { useAccountStore } from '../../../store/accountStore';
import { askToConfirm } from '../../../store/confirmationStore';
import { SettingRow } from './SettingRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useAccountStore(({ parent }) => parent?.email);
  const marks = useUnsentMarkCount();

  async function confirmAndSignOut(): Promise<void> {
    const dropsMarks = marks > 0;
    const question = {
      title: t('settings.signOut.question'),
      body: dropsMarks
        ? t('settings.signOut.unsent', { marks })
        : t('settings.signOut.consequence'),
      confirmLabel: t(dropsMarks ? 'settings.signOut.anyway' : 'settings.signOut.label'),
      isDestructive: dropsMarks,
    };
    if (await askToConfirm(question)) await signOut();
  }

  return (
    <Section title={t('settings.account.title')}>
      <Panel>
        <SettingRow
          icon="keypad-outline"
          title={t('settings.account.pin')}
          detail={t('settings.account.pinDetail')}
          onPress={() => navigation.navigate('PinChange')}
        />
        <SettingRow
          icon="key-outline"
          title={t('settings.password.title')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
        <SettingRow
          icon="log-out-outline"
          title={t('settings.signOut.label')}
          detail={email}
          onPress={confirmAndSignOut}
        />
      </Panel>
    </Section>
  );
}
