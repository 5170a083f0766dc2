import { shiftDay, untickedOf } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { useDayEntries, useRestDays, useToday } from '../../../hooks/data';
import { radii, space, themedStyles } from '../../../theme';

/** An offer, with no count: the app never totals what went unticked. */
export function YesterdayStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const day = shiftDay(useToday(), -1);
  const instances = useDayEntries(day).map(({ instance }) => instance);
  if (untickedOf(instances, useRestDays()).length === 0) return null;
  return (
    <AppPressable onPress={() => navigation.navigate('DayList', { day })} style={styles.strip}>
      <Icon name="calendar-outline" size={18} tone="muted" />
      <AppText variant="small" tone="muted" style={styles.text}>
        {t('board.yesterday')}
      </AppText>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </AppPressable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: palette.border,
  },
  text: { flex: 1 },
}));
