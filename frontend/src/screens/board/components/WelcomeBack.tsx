import type { Absence } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { postAbsenceAnswer } from '../../../api/children';
import { isSameValue } from '../../../api/edit';
import { ActionButton } from '../../../components/buttons/ActionButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useAction } from '../../../hooks/useAction';
import { useDraftIds } from '../../../hooks/useDraftIds';
import { formatDayRange } from '../../../locales/formatDays';
import { addRestDays, readAbsence } from '../../../services/restDays';
import { showToast } from '../../../store/toastStore';

export function WelcomeBack({
  absence,
  onStale,
}: {
  absence: Absence;
  onStale: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const idFor = useDraftIds();
  const goOn = useAction(() => postAbsenceAnswer(absence.to), { asToast: true });
  const rest = useAction(
    async () => {
      // The other parent's ticks may have arrived since the card was drawn.
      if (isSameValue(await readAbsence(), absence)) return addRestDays(absence, idFor);
      showToast(t('away.changed'));
      onStale();
    },
    { asToast: true },
  );

  // No answer yet: the ticks end the absence, and a mere look leaves the offer standing.
  const tickThoseDays = (): void => navigation.navigate('DayList', { day: absence.from });
  const button = { grow: true, size: 'compact', variant: 'soft' } as const;
  return (
    <Panel>
      <AppText variant="heading" level={2}>
        {t('away.title')}
      </AppText>
      <AppText>{t('away.body', { days: formatDayRange(absence) })}</AppText>
      <Row gap="sm" wrap>
        <PillButton {...button} icon="checkmark" label={t('away.tick')} onPress={tickThoseDays} />
        <ActionButton {...button} icon="leaf" label={t('away.rest')} action={rest} />
        <ActionButton {...button} icon="arrow-forward" label={t('away.goOn')} action={goOn} />
      </Row>
    </Panel>
  );
}
