import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../../components/cards/StatTile';
import { Callout } from '../../../components/feedback/Callout';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Row } from '../../../components/layout/Stack';
import { useStreaks } from '../../../hooks/data';

/** A streak of 0 is never shown as a figure. */
export function StreakStats({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const streaks = useStreaks(childId);
  if (streaks.failure?.code === 'offline') {
    return <Callout icon="cloud-offline" text={t('reports.streak.offline')} />;
  }
  if (!streaks.data) return <QueryFallback read={streaks} />;

  const { current, best } = streaks.data;
  if (current === 0) {
    const text = best > 0 ? t('reports.streak.anew', { n: best }) : t('reports.streak.first');
    return <Callout tone="praise" icon="flame" text={text} />;
  }
  return (
    <Row wrap>
      <StatTile
        icon="flame"
        label={t('reports.streak.current')}
        figure={t('reports.streak.days', { n: current })}
      />
      <StatTile
        icon="trophy"
        label={t('reports.streak.best')}
        figure={t('reports.streak.days', { n: best })}
      />
    </Row>
  );
}
