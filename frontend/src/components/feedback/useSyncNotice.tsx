import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnectionStore } from '../../store/connectionStore';
import { useQueueStore } from '../../store/queueStore';
import { isHomeServer } from '../../store/serverStore';
import { Callout } from './Callout';
import { UpdatePrompt } from './UpdatePrompt';

/**
 * Why ticks are not reaching the server, or null while they are. It belongs in a page's footer, so
 * that a signal that comes and goes never moves a row under a thumb.
 */
export function useSyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useConnectionStore((state) => state.isOnline);
  const isOutdated = useConnectionStore((state) => state.isOutdated);
  const marks = useQueueStore((queue) => (queue.isStalled ? queue.marks.length : 0));
  if (!isOnline)
    return (
      <Callout
        icon="cloud-offline"
        text={t(isHomeServer() ? 'board.awayFromHome' : 'board.offline')}
      />
    );
  if (isOutdated) return <UpdatePrompt />;
  return marks > 0 ? <Callout icon="cloud-upload" text={t('board.unsent', { marks })} /> : null;
}
