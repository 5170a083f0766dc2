import { dayBeside, isWithin, monthOf, formatDay, type Child, type Day } from '@aile-panosu/core';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PeriodStepper } from '../../../components/buttons/PeriodStepper';
import { Panel } from '../../../components/cards/Panel';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { Section } from '../../../components/layout/Section';
import { AnyDayEntries } from '../../../components/tasks/AnyDayEntries';
import { AppText } from '../../../components/text/AppText';
import { useToday } from '../../../hooks/data';
import { useRangeStats } from '../../../hooks/useRangeStats';
import { formatRelativeDay } from '../../../locales/formatDays';
import { space } from '../../../theme';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';

export function ChildCalendar({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [chosenDay, chooseDay] = useState(today);
  const stats = useRangeStats(child.id, month);
  // The grid is drawn first, and the day's rows a moment later.
  const listedDay = useDeferredValue<Day | null>(chosenDay, null);

  return (
    <>
      <Panel gap="sm" style={styles.calendar}>
        <PeriodStepper
          title={formatDay(month.from, 'month')}
          earlierLabel={t('reports.month.earlier')}
          laterLabel={t('reports.month.later')}
          isLatest={month.to >= today}
          onStep={(step) => setMonth(monthOf(dayBeside(month, step)))}
        />
        {stats.data ? (
          <MonthGrid
            days={stats.data.days}
            color={child.color}
            chosenDay={chosenDay}
            onChoose={chooseDay}
          />
        ) : (
          <QueryFallback read={stats} />
        )}
        <CalendarLegend color={child.color} />
      </Panel>
      {listedDay && isWithin(listedDay, month) && (
        <Section title={formatRelativeDay(listedDay, today)}>
          <Panel>
            <AnyDayEntries child={child} day={listedDay} />
          </Panel>
        </Section>
      )}
      {stats.data && !isWithin(chosenDay, month) && (
        <AppText tone="muted" centered>
          {t('profile.chooseDay')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Narrow sides leave each day a thumb's width on a small phone.
  calendar: { padding: space.sm, paddingBottom: space.md },
});
