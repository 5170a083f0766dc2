import type { Streaks } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../../components/cards/StatTile';
import { Callout } from '../../../components/feedback/Callout';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useStreaks } from '../../../hooks/data';

export function StreakStats({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const streaks = useStreaks(childId);
  if (streaks.failure?.code === 'offline') {
    return <Callout icon="cloud-offline" text={t('reports.streak.offline')} />;
  }
  if (!streaks.data) return <QueryFallback read={streaks} />;
  return (
    <Column gap="xs">
      <StreakFigures {...streaks.data} />
      {streaks.isStale && (
        <AppText variant="small" tone="muted">
          {t('reports.streak.stale')}
        </AppText>
      )}
    </Column>
  );
}

/** A streak of 0 is never shown as a figure. */
function StreakFigures({ current, best }: Streaks): ReactElement {
  const { t } = useTranslation();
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
