import {
  percentOf,
  formatPercent,
  type ChildIdentity,
  type DayRange,
  type ReportSpan,
} from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AnyDayEntries } from '../../../components/tasks/AnyDayEntries';
import { AppText } from '../../../components/text/AppText';
import { useRangeStats } from '../../../hooks/useRangeStats';
import { formatTally } from '../../../locales/formatStats';
import { sizes } from '../../../theme';
import { AreaReport } from './AreaReport';
import { WeekGraph } from './WeekGraph';

interface Props {
  child: ChildIdentity;
  span: ReportSpan;
  range: DayRange;
}

export function SpanReport({ child, span, range }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDayOpen, setDayOpen] = useState(false);
  const stats = useRangeStats(child.id, range);
  if (!stats.data) return <QueryFallback read={stats} />;

  const { days, counted, total, points } = stats.data;
  const percent = percentOf(total);
  const blankKey = days.every(({ isRest }) => isRest)
    ? 'entry.restDay'
    : (`reports.${span}.blank` as const);
  const hasDayTasks = span === 'day' && (percent !== null || points > 0);
  const tallyKey = total.done > 0 ? 'reports.doneOf' : 'reports.planned';

  return (
    <>
      <Panel role="group" aria-label={t('reports.summaryOf', { name: child.name })}>
        <ListRow
          leading={<ChildIcon child={child} size={sizes.touch} />}
          title={percent === null ? t(blankKey) : t(tallyKey, { ...total })}
          detail={points > 0 ? t('reports.earned', { points }) : undefined}
          trailing={percent !== null && <AppText variant="title">{formatPercent(percent)}</AppText>}
        />
        {percent !== null && span === 'week' && <WeekGraph days={days} color={child.color} />}
        {percent !== null && span !== 'week' && (
          <LinearProgress
            value={total.done}
            total={total.scheduled}
            color={child.color}
            label={formatTally(total)}
          />
        )}
        {hasDayTasks && (
          <PillButton
            variant="soft"
            size="compact"
            icon={isDayOpen ? 'chevron-up' : 'chevron-down'}
            label={t(isDayOpen ? 'reports.hideTasks' : 'reports.showTasks')}
            onPress={() => setDayOpen(!isDayOpen)}
          />
        )}
        {hasDayTasks && isDayOpen && <AnyDayEntries child={child} day={range.from} />}
      </Panel>
      {percent !== null && span === 'month' && <AreaReport instances={counted} />}
    </>
  );
}
