import { dayBeside, isWithin, monthOf, showDay, type Child, type Day } from '@aile-panosu/core';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PeriodStepper } from '../../../components/buttons/PeriodStepper';
import { Panel } from '../../../components/cards/Panel';
import { AwaitedRead } from '../../../components/feedback/AwaitedRead';
import { Section } from '../../../components/layout/Section';
import { AnyDayEntries } from '../../../components/tasks/AnyDayEntries';
import { Copy } from '../../../components/text/Copy';
import { useToday } from '../../../hooks/data';
import { useRangeFigures } from '../../../hooks/useRangeFigures';
import { nameOfDay } from '../../../locales/dayNames';
import { space } from '../../../theme';
import { CalendarLegend } from './CalendarLegend';
import { MonthGrid } from './MonthGrid';

export function ChildCalendar({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(today));
  const [chosenDay, chooseDay] = useState(today);
  const figures = useRangeFigures(child.id, month);
  // The grid is drawn first, and the day's rows a moment later.
  const listedDay = useDeferredValue<Day | null>(chosenDay, null);

  return (
    <>
      <Panel gap="sm" style={styles.calendar}>
        <PeriodStepper
          title={showDay(month.from, 'month')}
          earlierLabel={t('reports.month.earlier')}
          laterLabel={t('reports.month.later')}
          isLatest={month.to >= today}
          onStep={(step) => setMonth(monthOf(dayBeside(month, step)))}
        />
        {figures.data ? (
          <MonthGrid
            days={figures.data.days}
            color={child.color}
            chosenDay={chosenDay}
            onChoose={chooseDay}
          />
        ) : (
          <AwaitedRead read={figures} />
        )}
        <CalendarLegend color={child.color} />
      </Panel>
      {listedDay && isWithin(listedDay, month) && (
        <Section title={nameOfDay(listedDay, today)}>
          <Panel>
            <AnyDayEntries child={child} day={listedDay} />
          </Panel>
        </Section>
      )}
      {figures.data && !isWithin(chosenDay, month) && (
        <Copy tone="muted" centered>
          {t('profile.chooseDay')}
        </Copy>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Narrow sides leave each day a thumb's width on a small phone.
  calendar: { padding: space.sm, paddingBottom: space.md },
});
