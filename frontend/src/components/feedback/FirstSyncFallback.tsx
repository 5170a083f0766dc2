import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStore } from '../../store/connectionStore';
import { Callout } from './Callout';
import { Spinner } from './Spinner';
import { UpdatePrompt } from './UpdatePrompt';

export function FirstSyncFallback(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isOutdated = useConnectionStore((state) => state.isOutdated);
  if (isOutdated) return <UpdatePrompt />;
  return isOnline ? <Spinner /> : <Callout icon="cloud-offline" text={t('common.offlineFirst')} />;
}
