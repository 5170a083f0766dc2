import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '../../../components/cards/FigureTile';
import { AwaitedRead } from '../../../components/feedback/AwaitedRead';
import { Callout } from '../../../components/feedback/Callout';
import { Row } from '../../../components/layout/Flow';
import { useStreaks } from '../../../hooks/data';

/** A streak of 0 is never shown as a figure. */
export function StreakFigures({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const streaks = useStreaks(childId);
  if (streaks.failure?.code === 'offline') {
    return <Callout icon="cloud-offline" text={t('reports.streak.offline')} />;
  }
  if (!streaks.data) return <AwaitedRead read={streaks} />;

  const { current, best } = streaks.data;
  if (current === 0) {
    const text = best > 0 ? t('reports.streak.anew', { n: best }) : t('reports.streak.first');
    return <Callout tone="praise" icon="flame" text={text} />;
  }
  return (
    <Row wrap>
      <FigureTile
        icon="flame"
        label={t('reports.streak.current')}
        figure={t('reports.streak.days', { n: current })}
      />
      <FigureTile
        icon="trophy"
        label={t('reports.streak.best')}
        figure={t('reports.streak.days', { n: best })}
      />
    </Row>
  );
}
