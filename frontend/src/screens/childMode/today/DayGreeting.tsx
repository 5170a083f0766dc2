import { dayMoodOf, isRestDay, formatDay, type Day } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useRestDays, useToday } from '../../../hooks/data';
import { sizes, space } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';
import { useLine } from '../useLine';
import { useOwnEntries } from '../useOwnEntries';
import { Garden } from './Garden';

interface Props extends ChildViewProps {
  lastVisit: Day;
  tappedId: string | null;
}

/** The day's line, which also answers each "Yaptım!". */
export function DayGreeting({ child, band, lastVisit, tappedId }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const own = useOwnEntries(child.id);
  const instances = [...own.lastEvening, ...own.today].map(({ instance }) => instance);
  const isRest = isRestDay(today, useRestDays(child.id));
  const line = useLine(
    dayMoodOf(instances, { today, lastVisit, isRest, tappedId }),
    band,
    tappedId,
  );

  if (!isTeen(band)) return <Garden child={child} instances={instances} line={line} />;
  const day = formatDay(today, 'recent');
  const points = instances.reduce((sum, { pointsAwarded }) => sum + pointsAwarded, 0);
  return (
    <Column gap="none" style={styles.plain}>
      <AppText variant="label">
        {points > 0 ? t('childMode.dayWithPoints', { day, points }) : day}
      </AppText>
      <AppText role="status" aria-live="polite" variant="heading">
        {line}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  plain: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    padding: space.lg,
    paddingTop: 0,
  },
});
