import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppErrorBoundary } from '../components/feedback/AppErrorBoundary';
import { FirstSyncFallback } from '../components/feedback/FirstSyncFallback';
import { Page } from '../components/layout/Page';
import type { StackRoutes, TabRoutes } from '../config/routes';
import { useHasSynced } from '../hooks/data';

type ScreenName = keyof (StackRoutes & TabRoutes);

const OPEN_BEFORE_SYNC: ScreenName[] = [
  'Welcome',
  'Recovery',
  'FamilySetup',
  'Privacy',
  'Tabs',
  'Settings',
  'PinChange',
  'PasswordChange',
];

interface Props {
  name: ScreenName;
  onLeave: () => void;
  children: ReactElement;
}

/** Catches a screen's crash, and holds it back while it would take unsynced rows for missing ones. */
export function ScreenGuard({ name, onLeave, children }: Props): ReactElement {
  const { t } = useTranslation();
  if (useHasSynced() || OPEN_BEFORE_SYNC.includes(name)) {
    return <AppErrorBoundary onLeave={onLeave}>{children}</AppErrorBoundary>;
  }
  return (
    <Page title={t('appName')}>
      <FirstSyncFallback />
    </Page>
  );
}
