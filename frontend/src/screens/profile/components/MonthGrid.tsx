import { EVERY_DAY, inWeeks, percentOf, type Day, type DayFigures } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { Column, Row } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { useToday } from '../../../hooks/data';
import { nameOfDayFigures } from '../../../locales/figureNames';
import { weekdayName } from '../../../locales/weekdayNames';
import { corner, themedStyles } from '../../../theme';
import { DayTile } from './DayTile';

interface Props {
  days: readonly DayFigures[];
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
            <Copy variant="caption" tone="muted" maxFontSizeMultiplier={1.3} centered>
              {weekdayName(weekday)}
            </Copy>
          </Column>
        ))}
      </Row>
      {inWeeks(days).map((week, row) => (
        <Row key={row} gap="none">
          {week.map((figures, column) => (
            <Column key={column} grow>
              {figures && (
                <DayCell {...cell} figures={figures} isChosen={figures.day === chosenDay} />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </View>
  );
}

interface CellProps extends Pick<Props, 'color' | 'onChoose'> {
  figures: DayFigures;
  isChosen: boolean;
}

const DayCell = memo(function DayCell({ figures, color, isChosen, onChoose }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const { day, isRest } = figures;
  const label = nameOfDayFigures(figures, day > today);
  const tile = (
    <DayTile
      color={color}
      percent={percentOf(figures)}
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
    <Tappable
      aria-label={day === today ? `${t('common.today')}, ${label}` : label}
      aria-expanded={isChosen}
      onPress={() => onChoose(day)}
      style={[styles.cell, isChosen && styles.chosen]}
    >
      {tile}
    </Tappable>
  );
});

const useStyles = themedStyles((palette) => ({
  cell: { minWidth: 0, borderWidth: 2, borderRadius: corner.field + 2, borderColor: 'transparent' },
  chosen: { borderColor: palette.accent },
}));
