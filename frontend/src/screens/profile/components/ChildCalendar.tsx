import { dayBeside, isWithin, monthOf, formatDay, type Child, type Day } from '@aile-panosu/core';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodStepper } from '../../../components/buttons/PeriodStepper';
import { Panel } from '../../../components/cards/Panel';
import { QueryFallback } from '../../../components/feedback/QueryFallback';
import { useReveal } from '../../../components/layout/RevealingScrollView';
import { Section } from '../../../components/layout/Section';
import { AnyDayEntries } from '../../../components/tasks/AnyDayEntries';
import { AppText } from '../../../components/text/AppText';
import { useToday } from '../../../hooks/data';
import { useRangeStats } from '../../../hooks/useRangeStats';
import { formatRelativeDay } from '../../../locales/formatDays';
import { space } from '../../../theme';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';

/** A day's heading and its first task. Showing more would push the calendar off a small phone. */
const DAY_START_HEIGHT = 152;

export function ChildCalendar({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [chosen, setChosen] = useState({ day: today, isTapped: false });
  const chooseDay = useCallback((day: Day) => setChosen({ day, isTapped: true }), []);
  const stats = useRangeStats(child.id, month);
  // The grid is drawn first, and the day's rows a moment later.
  const listed = useDeferredValue<typeof chosen | null>(chosen, null);

  const dayStart = useRef<View>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (listed?.isTapped) reveal(dayStart.current);
  }, [listed, reveal]);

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
            chosenDay={chosen.day}
            onChoose={chooseDay}
          />
        ) : (
          <QueryFallback read={stats} />
        )}
        <CalendarLegend color={child.color} />
      </Panel>
      {listed && isWithin(listed.day, month) && (
        <View style={styles.day}>
          <View ref={dayStart} style={styles.dayStart} />
          <Section title={formatRelativeDay(listed.day, today)}>
            <Panel>
              <AnyDayEntries child={child} day={listed.day} />
            </Panel>
          </Section>
        </View>
      )}
      {stats.data && !isWithin(chosen.day, month) && (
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
  day: { minHeight: DAY_START_HEIGHT },
  dayStart: { position: 'absolute', width: '100%', height: DAY_START_HEIGHT },
});
