import { wallClockAt } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { PagedList } from '../../../components/layout/PagedList';
import { Section } from '../../../components/layout/Section';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { useCachedEntries, useToday, useUtcOffset } from '../../../hooks/data';
import { useRewardRequests } from '../../../hooks/useRewardRequests';
import { formatRelativeDay } from '../../../locales/formatDays';
import { sizes } from '../../../theme';

export function RecentMovements({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const utcOffset = useUtcOffset();

  const earnings = useCachedEntries(childId)
    .filter(({ instance }) => instance.status === 'done')
    .map(({ instance, task }) => ({
      id: instance.id,
      day: instance.date,
      at: instance.doneAt,
      picture: <TaskPicture task={task} />,
      title: task.title,
      change: t('points.line.done', { points: instance.pointsAwarded }),
    }));
  const requests = useRewardRequests(childId).map(({ redemption, reward }) => {
    const at = redemption.decidedAt ?? redemption.createdAt;
    return {
      id: redemption.id,
      day: wallClockAt(at, utcOffset).day,
      at,
      picture: <RewardPicture reward={reward} size={sizes.touch} />,
      title: reward.title,
      change: t(`points.line.${redemption.status}`, { points: redemption.cost }),
    };
  });
  const movements = [...earnings, ...requests].sort((a, b) =>
    `${a.day}${a.at}` < `${b.day}${b.at}` ? 1 : -1,
  );

  return (
    <Section title={t('points.recent')}>
      <Panel>
        {movements.length === 0 && <AppText tone="muted">{t('points.none')}</AppText>}
        <PagedList
          items={movements}
          renderItem={({ id, day, picture, title, change }) => (
            <ListRow
              key={id}
              leading={picture}
              title={title}
              detail={`${change} · ${formatRelativeDay(day, today)}`}
            />
          )}
        />
      </Panel>
      <PillButton
        variant="plain"
        size="compact"
        icon="calendar-outline"
        label={t('points.older')}
        onPress={() => navigation.navigate('ChildProfile', { childId })}
      />
    </Section>
  );
}
