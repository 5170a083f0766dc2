import {
  cursorOf,
  firstCachedInstant,
  pointsLinesOf,
  type Child,
  type PointsLine,
} from '@aile-panosu/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/cards/Panel';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { PagedList, ShowMoreButton } from '../../../components/layout/PagedList';
import { Section } from '../../../components/layout/Section';
import { AppText } from '../../../components/text/AppText';
import {
  useBonuses,
  useCachedEntries,
  usePointsPage,
  useRedemptions,
  useSettledDay,
} from '../../../hooks/data';
import { useZoneClock } from '../../../hooks/useZoneClock';
import { LineRow } from './LineRow';

interface OlderProps {
  childId: string;
  after: string;
  rowOf: (line: PointsLine) => ReactElement;
  ifNone?: ReactNode;
}

function OlderLines({ childId, after, rowOf, ifNone }: OlderProps): ReactElement {
  const page = usePointsPage(childId, after);
  const [wantsMore, setWantsMore] = useState(false);
  if (!page.data) return <QueryFallback read={page} />;
  const { lines, next } = page.data;
  return (
    <>
      {lines.length > 0 ? lines.map(rowOf) : ifNone}
      {next !== null && wantsMore && <OlderLines childId={childId} after={next} rowOf={rowOf} />}
      {next !== null && !wantsMore && <ShowMoreButton onPress={() => setWantsMore(true)} />}
    </>
  );
}

/** The recent lines come from the cache, so they show offline and take in unsent marks. */
export function PointsLines({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const clock = useZoneClock();
  const rowOf = (line: PointsLine): ReactElement => (
    <LineRow key={cursorOf(line)} line={line} clock={clock} />
  );
  const since = firstCachedInstant(useSettledDay());
  const recent = pointsLinesOf({
    ticks: useCachedEntries(child.id),
    bonuses: useBonuses(child.id),
    redemptions: useRedemptions(child.id),
  }).filter(({ at }) => at >= since);
  const recentSum = recent.reduce((sum, { points }) => sum + points, 0);
  const hasOlder = child.createdAt < since || recentSum !== child.pointsBalance;
  const ifNone = recent.length === 0 && <AppText tone="muted">{t('points.none')}</AppText>;

  return (
    <Section title={t('points.lines')}>
      <Panel role="group" aria-label={t('points.lines')}>
        <PagedList
          items={recent}
          renderItem={rowOf}
          atEnd={
            hasOlder ? (
              <OlderLines childId={child.id} after={since} rowOf={rowOf} ifNone={ifNone} />
            ) : (
              ifNone
            )
          }
        />
      </Panel>
    </Section>
  );
}
