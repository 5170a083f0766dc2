import {
  dayBeside,
  REPORT_SPANS,
  formatDay,
  spanAround,
  type Day,
  type DayRange,
  type ReportSpan,
} from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildChips } from '../../components/buttons/ChildChips';
import { PeriodStepper } from '../../components/buttons/PeriodStepper';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import { useToday } from '../../hooks/data';
import { useChosenChild } from '../../hooks/useChosenChild';
import { formatRelativeDay, formatDayRange } from '../../locales/formatDays';
import { EarnedBadges } from './components/EarnedBadges';
import { SpanReport } from './components/SpanReport';
import { StreakStats } from './components/StreakStats';

function titleOf(span: ReportSpan, range: DayRange, today: Day): string {
  if (span === 'day') return formatRelativeDay(range.from, today);
  if (span === 'month') return formatDay(range.from, 'month');
  return formatDayRange(range, range.to.slice(0, 4) < today.slice(0, 4) ? 'numeric' : 'brief');
}

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [child, chooseChild] = useChosenChild();
  const syncNotice = useSyncNotice();
  const [span, setSpan] = useState<ReportSpan>('day');
  /** Null follows today, over midnight too. */
  const [earlierDay, setEarlierDay] = useState<Day | null>(null);
  const range = spanAround(earlierDay ?? today, span);

  function stepBy(step: -1 | 1): void {
    const day = dayBeside(range, step);
    setEarlierDay(spanAround(day, span).to < today ? day : null);
  }

  if (!child) {
    return (
      <Page title={t('tabs.Reports')}>
        <NoChildrenYet />
      </Page>
    );
  }
  const controls = (
    <>
      <ChildChips childId={child.id} onChange={chooseChild} />
      <SegmentedControl
        label={t('reports.span')}
        choices={REPORT_SPANS.map((value) => ({ value, label: t(`reports.${value}.name`) }))}
        value={span}
        onChange={setSpan}
      />
    </>
  );
  return (
    <Page title={t('tabs.Reports')} controls={controls} footer={syncNotice}>
      <PeriodStepper
        title={titleOf(span, range, today)}
        earlierLabel={t(`reports.${span}.earlier`)}
        laterLabel={t(`reports.${span}.later`)}
        isLatest={range.to >= today}
        onStep={stepBy}
      />
      <SpanReport child={child} span={span} range={range} />
      <StreakStats childId={child.id} />
      <EarnedBadges childId={child.id} />
    </Page>
  );
}
