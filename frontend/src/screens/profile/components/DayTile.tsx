import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { radii, space, themedStyles, usePalette } from '../../../theme';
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
  const { background, foreground } = dayShadeOf(color, percent ?? 0, usePalette());
  const numberTone = percent === null ? 'muted' : foreground;
  return (
    <Column
      gap="none"
      centered
      style={[
        dayOfMonth === undefined ? styles.sample : styles.tile,
        percent === 0 && styles.outlined,
        { backgroundColor: background },
        isRest && percent === null && styles.resting,
      ]}
    >
      {dayOfMonth !== undefined && (
        <AppText
          variant="label"
          tone={isToday ? 'onFill' : numberTone}
          maxFontSizeMultiplier={1.3}
          style={isToday && styles.today}
        >
          {dayOfMonth}
        </AppText>
      )}
      <View style={dayOfMonth !== undefined && styles.radii}>
        {isRest && <Icon name="leaf" size={13} tone={percent === null ? 'growth' : foreground} />}
        {!isRest && percent === 100 && <Icon name="checkmark" size={13} tone={foreground} />}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { minHeight: 40, borderRadius: radii.field },
  sample: { width: 18, height: 18, borderRadius: radii.field / 2 },
  radii: { position: 'absolute', top: 1, left: '50%', marginLeft: space.xs - 1 },
  resting: { backgroundColor: palette.sunken },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  today: {
    overflow: 'hidden',
    paddingHorizontal: space.xs + 2,
    borderRadius: radii.field - 3,
    backgroundColor: palette.accentFill,
  },
}));
