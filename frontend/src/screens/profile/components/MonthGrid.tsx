import { EVERY_DAY, inWeeks, percentOf, type Day, type DayStats } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useToday } from '../../../hooks/data';
import { formatDayStats } from '../../../locales/formatStats';
import { weekdayName } from '../../../locales/formatWeekdays';
import { radii, themedStyles } from '../../../theme';
import { DayTile } from './DayTile';

interface Props {
  days: readonly DayStats[];
  color: string;
  chosenDay: Day;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ days, chosenDay, ...cell }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('profile.calendar')}>
      <Row aria-hidden gap="none">
        {EVERY_DAY.map((weekday) => (
          <Column key={weekday} grow>
            <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.3} centered>
              {weekdayName(weekday)}
            </AppText>
          </Column>
        ))}
      </Row>
      {inWeeks(days).map((week, row) => (
        <Row key={row} gap="none">
          {week.map((stats, column) => (
            <Column key={column} grow>
              {stats && <DayCell {...cell} stats={stats} isChosen={stats.day === chosenDay} />}
            </Column>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface CellProps extends Pick<Props, 'color' | 'onChoose'> {
  stats: DayStats;
  isChosen: boolean;
}

const DayCell = memo(function DayCell({ stats, color, isChosen, onChoose }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { day, isRest } = stats;
  const label = formatDayStats(stats, day > today);
  const tile = (
    <DayTile
      color={color}
      percent={percentOf(stats)}
      isRest={isRest}
      isToday={day === today}
      dayOfMonth={Number(day.slice(8))}
    />
  );

  if (day > today) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {tile}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={day === today ? `${t('common.today')}, ${label}` : label}
      aria-expanded={isChosen}
      onPress={() => onChoose(day)}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      {tile}
    </AppPressable>
  );
});

const useStyles = themedStyles((palette) => ({
  cell: { minWidth: 0, borderWidth: 2, borderRadius: radii.field + 2, borderColor: 'transparent' },
  chosen: { borderColor: palette.accent },
}));
