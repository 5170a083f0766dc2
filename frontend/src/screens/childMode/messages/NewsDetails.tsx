import { pointsIn, type News, type TaskEntry } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeMedal } from '../../../components/badges/BadgeMedal';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { Row } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { Icon } from '../../../components/text/Icon';
import { sizes } from '../../../theme';

const MAX_PICTURES = 5;

function PointsLine({ words }: { words: string }): ReactElement {
  return (
    <Row gap="sm" centered>
      <Icon name="star" size={26} tone="starEdge" />
      <AppText variant="title" centered>
        {words}
      </AppText>
    </Row>
  );
}

function Earnings({ entries }: { entries: TaskEntry[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row gap="xs" wrap centered>
        {entries.slice(-MAX_PICTURES).map(({ instance, task }) => (
          <TaskPicture key={instance.id} task={task} size={sizes.picture} />
        ))}
      </Row>
      <AppText variant="strong" centered>
        {entries.length > 1
          ? t('childMode.news.tasks', { tasks: entries.length })
          : entries[0]?.task.title}
      </AppText>
    </>
  );
}

const POINTS_WORDING = {
  confirmed: 'earned',
  bonus: 'given',
  declined: 'refund',
  refunded: 'refund',
} as const;

/** What the news is about, in pictures first. */
export function NewsDetails({
  news,
  isPlain,
}: {
  news: News;
  isPlain: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (news.kind === 'finished') return null;
  const reasons = news.kind === 'bonus' ? news.subjects.filter(({ reason }) => reason !== '') : [];
  // A teenager's title has the points.
  const namesPoints = !(isPlain && news.kind === 'bonus');
  if (!namesPoints && reasons.length === 0) return null;
  const requests =
    news.kind === 'confirmed' || news.kind === 'bonus' || news.kind === 'badge'
      ? []
      : news.subjects;
  return (
    <Panel gap="sm" style={styles.card}>
      {news.kind === 'confirmed' && <Earnings entries={news.subjects} />}
      {news.kind === 'badge' &&
        news.subjects.map((key) => (
          <ListRow
            key={key}
            leading={<BadgeMedal badgeKey={key} isEarned size={sizes.picture} />}
            title={t(`badges.${key}.name`)}
            detail={t(`badges.${key}.earned`)}
          />
        ))}
      {requests.map((request) => (
        <ListRow
          key={request.id}
          leading={<RewardPicture reward={request} />}
          title={request.title}
        />
      ))}
      {namesPoints && news.kind !== 'badge' && news.kind !== 'approved' && (
        <PointsLine
          words={t(`childMode.news.${POINTS_WORDING[news.kind]}`, { points: pointsIn(news) })}
        />
      )}
      {reasons.map(({ id, reason }) => (
        <AppText key={id} variant="strong" centered>
          {reason}
        </AppText>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { width: '100%', maxWidth: sizes.sheet } });
