import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FirstSyncFallback } from '../../components/feedback/FirstSyncFallback';
import { Page } from '../../components/layout/Page';
import { useFamily } from '../../hooks/data';
import { AccountSection } from './components/AccountSection';
import { DataSection } from './components/DataSection';
import { FamilySection } from './components/FamilySection';
import { ReminderSection } from './components/ReminderSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  return (
    <Page title={t('tabs.Settings')}>
      {family ? <FamilySection family={family} /> : <FirstSyncFallback />}
      <ReminderSection />
      <AccountSection />
      <DataSection />
    </Page>
  );
}
