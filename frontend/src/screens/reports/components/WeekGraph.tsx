import { percentOf, showPercent, weekdayOf, type DayFigures } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Column, Row } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { useToday } from '../../../hooks/data';
import { nameOfDayFigures } from '../../../locales/figureNames';
import { weekdayName } from '../../../locales/weekdayNames';
import { space, usePalette } from '../../../theme';

const BAR = { width: 26, height: 120, corner: 8, blankHeight: 2 };

interface Props {
  days: readonly DayFigures[];
  color: string;
}

/** Each day is one stop for a screen reader. */
export function WeekGraph({ days, color }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const caption = { variant: 'caption', maxFontSizeMultiplier: 1.1 } as const;
  return (
    <Row role="group" aria-label={t('reports.graph')} gap="none" style={styles.graph}>
      {days.map((figures) => {
        const { day, isRest } = figures;
        const percent = percentOf(figures);
        const label = nameOfDayFigures(figures, day > today);
        return (
          <Column key={day} accessible role="img" aria-label={label} gap="xs" grow centered>
            {isRest && <Glyph name="leaf" size={16} tone="growth" />}
            {percent !== null && <Copy {...caption}>{showPercent(percent)}</Copy>}
            <DayBar percent={percent} color={color} />
            <Copy {...caption} tone={day === today ? 'accent' : 'muted'}>
              {day === today ? t('common.today') : weekdayName(weekdayOf(day))}
            </Copy>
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
