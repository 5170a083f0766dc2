import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { Glyph } from '../../../components/text/Glyph';
import { corner, space, themedStyles, usePalette } from '../../../theme';
import { dayShadeOf } from '../../../theme/dayShades';

interface Props {
  color: string;
  /** Null is a blank day, which has no tile. A day at 0 is an empty outline. */
  percent: number | null;
  isRest?: boolean;
  isToday?: boolean;
  /** Without it, the tile is a small sample for the legend. */
  dayOfMonth?: number;
}

export function DayTile({ color, percent, isRest, isToday, dayOfMonth }: Props): ReactElement {
  const styles = useStyles();
  const { ground, ink } = dayShadeOf(color, percent ?? 0, usePalette());
  const numberTone = percent === null ? 'muted' : ink;
  return (
    <Column
      gap="none"
      centered
      style={[
        dayOfMonth === undefined ? styles.sample : styles.tile,
        percent === 0 && styles.outlined,
        { backgroundColor: ground },
        isRest && percent === null && styles.resting,
      ]}
    >
      {dayOfMonth !== undefined && (
        <Copy
          variant="label"
          tone={isToday ? 'onFill' : numberTone}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {dayOfMonth}
        </Copy>
      )}
      <View style={dayOfMonth !== undefined && styles.corner}>
        {isRest && <Glyph name="leaf" size={13} tone={percent === null ? 'growth' : ink} />}
        {!isRest && percent === 100 && <Glyph name="checkmark" size={13} tone={ink} />}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { minHeight: 40, borderRadius: corner.field },
  sample: { width: 18, height: 18, borderRadius: corner.field / 2 },
  corner: { position: 'absolute', top: 1, left: '50%', marginLeft: space.xs - 1 },
  resting: { backgroundColor: palette.sunken },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  today: {
    overflow: 'hidden',
    paddingHorizontal: space.xs + 2,
    borderRadius: corner.field - 3,
    backgroundColor: palette.accentFill,
  },
}));
