import { absenceOf, type Absence, type Day } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useCachedEntries, useRestDays, useToday, useUtcOffset } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { formatDayRange } from '../../../locales/formatDays';
import { addRestDays } from '../../../services/restDays';
import { showToast } from '../../../store/toastStore';
import { recordVisit, useVisitStore } from '../../../store/visitStore';

interface Props {
  /** What shows in the card's place when the family has not been away. */
  otherwise: ReactElement;
}

/** The cached weeks are searched only until the day's first visit is noted, not on every tap. */
export function WelcomeBack({ otherwise }: Props): ReactElement {
  const today = useToday();
  const lastVisit = useVisitStore((state) => state.lastVisit);
  if (lastVisit === today) return otherwise;
  return <FirstVisit lastVisit={lastVisit} today={today} otherwise={otherwise} />;
}

function FirstVisit({
  otherwise,
  lastVisit,
  today,
}: Props & { lastVisit: Day | null; today: Day }): ReactElement {
  const instances = useCachedEntries().map(({ instance }) => instance);
  const utcOffsetMinutes = useUtcOffset();
  const absence = absenceOf(instances, useRestDays(), { lastVisit, today, utcOffsetMinutes });
  const wasAway = absence !== null;
  useEffect(() => {
    if (!wasAway) recordVisit(today);
  }, [wasAway, today]);
  return absence ? (
    <AbsenceCard absence={absence} onAnswered={() => recordVisit(today)} />
  ) : (
    otherwise
  );
}

function AbsenceCard({
  absence: { childIds, ...days },
  onAnswered,
}: {
  absence: Absence;
  onAnswered: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const idFor = useDraftIds();
  const rest = useAction(async () => {
    await Promise.all(childIds.map((childId) => addRestDays(idFor(childId), childId, days)));
    showToast(t('entry.restDay'));
  });

  function tickThoseDays(): void {
    onAnswered();
    navigation.navigate('DayList', { day: days.from });
  }

  return (
    <Panel>
      <AppText variant="heading" level={2}>
        {t('away.title')}
      </AppText>
      <AppText>{t('away.body', { days: formatDayRange(days) })}</AppText>
      <Row gap="sm" wrap>
        <PillButton
          grow
          size="compact"
          variant="soft"
          icon="checkmark"
          label={t('away.tick')}
          onPress={tickThoseDays}
        />
        <ActionButton
          grow
          size="compact"
          variant="soft"
          icon="leaf"
          label={t('away.rest')}
          action={rest}
        />
        <PillButton
          grow
          size="compact"
          variant="soft"
          icon="arrow-forward"
          label={t('away.goOn')}
          onPress={onAnswered}
        />
      </Row>
    </Panel>
  );
}
