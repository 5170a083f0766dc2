import { bonusIdOf, type TaskInstance } from '@aile-panosu/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useBonuses, useDayEntries, useRoster, useTasksById, useToday } from '../../../hooks/data';
import { formatRelativeDay } from '../../../locales/formatDays';
import { giveBonus, markInstance } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';
import { forgetUnpaidTick, useUnpaidTickStore } from '../../../store/unpaidTickStore';

function Offer({ instance }: { instance: TaskInstance }): ReactElement | null {
  const { t } = useTranslation();
  const { id, taskId, childId, date, points } = instance;
  const day = formatRelativeDay(date, useToday());
  const name = useRoster().find((child) => child.id === childId)?.name;
  const task = useTasksById().get(taskId);
  const bonusId = bonusIdOf(instance);
  const hasBonus = useBonuses(childId).some((bonus) => bonus.id === bonusId);
  // The task may be back in the plan, where it must not be paid a second time.
  const planned = useDayEntries(date, childId).find((entry) => entry.instance.id === id)?.instance;
  const isPaid = hasBonus || planned?.status === 'done' || task?.onceDone === true;
  useEffect(() => {
    if (isPaid) forgetUnpaidTick(id);
  }, [isPaid, id]);
  if (!name || !task || isPaid) return null;
  const { title } = task;

  const give = (): void => {
    const isGiven = planned
      ? markInstance(planned, 'done')
      : giveBonus({ id: bonusId, childId, points, reason: title });
    if (isGiven) showToast(t('bonus.given', { name, points }), 'praise');
  };
  const button = { size: 'compact', grow: true, about: `${name}, ${title}` } as const;
  return (
    <Panel role="alert" background="starSoft" gap="sm">
      <AppText variant="strong">{`${name} · ${title}`}</AppText>
      <AppText>{t(planned ? 'unpaid.backInPlan' : 'unpaid.body', { day, points })}</AppText>
      <Row gap="sm" wrap>
        <PillButton
          {...button}
          variant="plain"
          label={t('common.close')}
          onPress={() => forgetUnpaidTick(id)}
        />
        <PillButton
          {...button}
          icon="star"
          label={t(planned ? 'entry.tickHint' : 'unpaid.give')}
          onPress={give}
        />
      </Row>
    </Panel>
  );
}

/** The child did the task, so a tick that came too late for the plan can still be paid. */
export function UnpaidTicks(): ReactElement[] {
  return useUnpaidTickStore(({ instances }) => instances).map((instance) => (
    <Offer key={instance.id} instance={instance} />
  ));
}
