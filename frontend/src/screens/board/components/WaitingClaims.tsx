import { openStatusOf, tapsOf } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { StarPill } from '../../../components/cards/StarPill';
import { WaitingRow } from '../../../components/cards/WaitingRow';
import { Row } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { useRoster, useClaims, useToday, type TaskEntry } from '../../../hooks/data';
import { formatRelativeDay } from '../../../locales/formatDays';
import { markDone, markInstance } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';
import type { BoardFilter } from './BoardFilters';

const SHOWN_AT_FIRST = 3;

export function WaitingClaims({ childId, slot }: BoardFilter): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useClaims().filter(
    ({ task }) => (childId ?? task.childId) === task.childId && (slot ?? task.slot) === task.slot,
  );
  const claims = useRoster().flatMap((child) =>
    entries
      .filter(({ instance }) => instance.childId === child.id)
      .map((entry) => ({ ...entry, child })),
  );
  const [isUnfolded, setUnfolded] = useState(false);
  if (claims.length === 0) return null;

  const shown = isUnfolded ? claims : claims.slice(0, SHOWN_AT_FIRST);
  const folded = claims.length - shown.length;

  function confirmAll(): void {
    for (const { instance, child } of claims) markDone(instance, child.birthDate, child.name);
  }

  function handBack({ instance }: TaskEntry): void {
    if (!markInstance(instance, 'returned')) return;
    // Where the other parent has set it aside, the task is not open again.
    if (tapsOf(instance).skips.length > 0) return;
    const isPast = openStatusOf(instance, today) === 'missed';
    showToast(t(isPast ? 'claims.handedBackEarlier' : 'claims.handedBack'));
  }

  return (
    <Panel role="group" aria-label={t('claims.title')} background="waitingSoft">
      <AppText variant="heading" level={2}>
        {t('claims.title')}
      </AppText>
      {shown.map((claim) => {
        const { instance, task, child } = claim;
        const button = {
          size: 'compact',
          grow: true,
          about: `${child.name}, ${task.title}`,
        } as const;
        const summary = (
          <ListRow
            leading={<TaskPicture task={task} />}
            title={task.title}
            detail={`${child.name} · ${instance.once ? t('repeat.once') : formatRelativeDay(instance.date, today)}`}
            trailing={<StarPill points={instance.points} />}
          />
        );
        return (
          <WaitingRow key={instance.id} summary={summary}>
            <PillButton
              {...button}
              variant="soft"
              label={t('claims.handBack')}
              onPress={() => handBack(claim)}
            />
            <PillButton
              {...button}
              label={t('claims.confirm')}
              onPress={() => markDone(instance, child.birthDate)}
            />
          </WaitingRow>
        );
      })}
      {claims.length > 1 && (
        <Row gap="sm" wrap>
          {folded > 0 && (
            <PillButton
              grow
              size="compact"
              variant="plain"
              label={t('claims.showMore', { n: folded })}
              onPress={() => setUnfolded(true)}
            />
          )}
          <PillButton
            grow
            size="compact"
            icon="checkmark-done"
            label={t('claims.confirmAll')}
            onPress={confirmAll}
          />
        </Row>
      )}
    </Panel>
  );
}
