import { percentOf, formatPercent, weekdayOf, type DayStats } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useToday } from '../../../hooks/data';
import { formatDayStats } from '../../../locales/formatStats';
import { weekdayName } from '../../../locales/formatWeekdays';
import { space, usePalette } from '../../../theme';

const BAR = { width: 26, height: 120, corner: 8, blankHeight: 2 };

interface Props {
  days: readonly DayStats[];
  color: string;
}

/** Each day is one stop for a screen reader. */
export function WeekGraph({ days, color }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const caption = { variant: 'caption', maxFontSizeMultiplier: 1.1 } as const;
  return (
    <Row role="group" aria-label={t('reports.graph')} gap="none" style={styles.graph}>
      {days.map((stats) => {
        const { day, isRest } = stats;
        const percent = percentOf(stats);
        const label = formatDayStats(stats, day > today);
        return (
          <Column key={day} accessible role="img" aria-label={label} gap="xs" grow centered>
            {isRest && <Icon name="leaf" size={16} tone="growth" />}
            {percent !== null && <AppText {...caption}>{formatPercent(percent)}</AppText>}
            <DayBar percent={percent} color={color} />
            <AppText {...caption} tone={day === today ? 'accent' : 'muted'}>
              {day === today ? t('common.today') : weekdayName(weekdayOf(day))}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

/** A day at 0 is an empty track. A blank day has no track, only its place on the base line. */
function DayBar({ percent, color }: { percent: number | null; color: string }): ReactElement {
  const palette = usePalette();
  const column = (height: number, fill: string): ReactElement => (
    <Rect y={BAR.height - height} width={BAR.width} height={height} rx={BAR.corner} fill={fill} />
  );
  return (
    <Svg aria-hidden width={BAR.width} height={BAR.height}>
      {percent === null
        ? column(BAR.blankHeight, palette.outline)
        : column(BAR.height, palette.sunken)}
      {percent !== null && percent > 0 && column((BAR.height * percent) / 100, color)}
    </Svg>
  );
}

const styles = StyleSheet.create({
  graph: { alignItems: 'flex-end', marginHorizontal: -space.sm },
});
