import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/feedback/Callout';
import { Spinner } from '../../../components/feedback/Spinner';
import { useConnectionStore } from '../../../store/connectionStore';

export function FirstSyncWait(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  return isOnline ? <Spinner /> : <Callout tone="problem" text={t('failure.offline')} />;
}
