import {
  formatDay,
  formatNumber,
  stageOf,
  type PointsLine,
  type ZoneClock,
} from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefundButton } from '../../../components/buttons/RefundButton';
import { BonusPicture } from '../../../components/cards/BonusPicture';
import { ListRow } from '../../../components/cards/ListRow';
import { RewardPicture } from '../../../components/cards/RewardPicture';
import { Column } from '../../../components/layout/Stack';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { AppText } from '../../../components/text/AppText';
import { useRedemptions, useToday } from '../../../hooks/data';
import { useParentNames } from '../../../hooks/useParentNames';
import { formatRelativeDay } from '../../../locales/formatDays';
import { sizes } from '../../../theme';

function LinePicture({ line }: { line: PointsLine }): ReactElement {
  if (line.kind === 'task') return <TaskPicture task={line} />;
  return line.kind === 'bonus' ? (
    <BonusPicture />
  ) : (
    <RewardPicture reward={line} size={sizes.touch} />
  );
}

interface Props {
  line: PointsLine;
  /** One for all rows, since making it builds a date formatter. */
  clock: ZoneClock;
}

export function LineRow({ line, clock }: Props): ReactElement {
  const { t } = useTranslation();
  const nameOf = useParentNames();
  const today = useToday();
  const { day, time } = clock.wallClockOf(line.at);
  // An old line was read once, and its request may have moved on since.
  const request = useRedemptions().find(({ id }) => id === line.id);
  const stage = 'stage' in line && (request ? stageOf(request) : line.stage);
  const title = line.title || t('bonus.name');

  function describe(): string {
    const name = nameOf(line.by ?? '');
    if (line.kind === 'bonus') return t('points.line.bonus', { name });
    if (line.kind === 'rewardReturned') return t('points.line.returned');
    if (line.kind !== 'task') return t(`points.line.reward.${stage || line.stage}`);
    if (line.date === day) return t('points.line.ticked', { name });
    return t('points.line.tickedFor', { name, day: formatDay(line.date, 'brief') });
  }

  return (
    <Column gap="none">
      <ListRow
        leading={<LinePicture line={line} />}
        title={title}
        detail={`${formatRelativeDay(day, today)} ${time}\n${describe()}`}
        trailing={
          <AppText variant="strong" tone={line.points > 0 ? 'growth' : 'text'}>
            {(line.points > 0 ? '+' : '−') + formatNumber(Math.abs(line.points))}
          </AppText>
        }
      />
      {line.kind === 'reward' && (stage === 'approved' || stage === 'given') && (
        <RefundButton requestId={line.id} about={title} isGiven={stage === 'given'} />
      )}
    </Column>
  );
}
