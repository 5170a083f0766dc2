import { slotsFrom, UNKNOWN, type OrUnknown, type Slot, type TaskEntry } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PictureTile } from '../../../components/cards/PictureTile';
import { Callout } from '../../../components/feedback/Callout';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useClaims, useCurrentSlot, useIsSmallHours } from '../../../hooks/data';
import { useIsFirstFrame } from '../../../hooks/useIsFirstFrame';
import { space } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';
import { DoneSoFar } from '../components/DoneSoFar';
import { useOwnEntries } from '../useOwnEntries';
import { ChildTask } from './ChildTask';

const SLOT_PICTURES: Record<OrUnknown<Slot>, string> = {
  morning: '🐓',
  noon: '☀️',
  evening: '🏡',
  night: '🌙',
  unknown: '🌈',
};
const MIN_TILE_WIDTH = 160;
const MAX_COLUMNS = 3;
const TASKS_IN_VIEW = 6;

interface Props extends ChildViewProps {
  onClaimed: (instanceId: string) => void;
}

interface GroupProps extends Props {
  title: string;
  picture: string;
  isNow: boolean;
  entries: TaskEntry[];
}

function TaskGroup({ title, picture, isNow, entries, ...props }: GroupProps): ReactElement | null {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  if (entries.length === 0) return null;

  const isPlain = isTeen(props.band);
  const columns = Math.min(MAX_COLUMNS, Math.floor(width / (MIN_TILE_WIDTH * fontScale)));
  // On a phone three exact thirds can round to more than the whole, and wrap.
  const cellWidth = `${99.99 / (isPlain ? 1 : Math.max(1, columns))}%` as const;
  return (
    <Column gap="xs">
      <Row gap="sm">
        {!isPlain && (
          <View style={styles.slotPicture}>
            <PictureTile emoji={picture} color={null} />
          </View>
        )}
        <AppText variant={isPlain ? 'strong' : 'heading'} level={2}>
          {title}
        </AppText>
        {isNow && (
          <AppText variant="label" tone="accent">
            {t('childMode.now')}
          </AppText>
        )}
      </Row>
      <View style={styles.grid}>
        {entries.map((entry) => (
          <View key={entry.instance.id} style={[styles.cell, { width: cellWidth }]}>
            <ChildTask {...props} entry={entry} />
          </View>
        ))}
      </View>
    </Column>
  );
}

export function TodayTasks(props: Props): ReactElement {
  const { child, band } = props;
  const { t } = useTranslation();
  const presentSlot = useCurrentSlot();
  const isSmallHours = useIsSmallHours();
  const { lastEvening, today } = useOwnEntries(child.id);
  const shown = [...lastEvening, ...today];
  const earlierClaims = useClaims().filter(
    (entry) => entry.instance.childId === child.id && !shown.includes(entry),
  ).length;
  const slots = [...slotsFrom(presentSlot), UNKNOWN] as const;
  const inOrder = slots.flatMap((slot) => today.filter(({ task }) => task.slot === slot));
  const drawn = useIsFirstFrame() ? inOrder.slice(0, TASKS_IN_VIEW) : inOrder;

  return (
    <Column gap="sm">
      {shown.length === 0 && (
        <Column centered gap="none">
          {!isTeen(band) && <PictureTile emoji="🪁" size={180} color={null} />}
          <AppText tone="muted" centered>
            {t('childMode.freeDay')}
          </AppText>
        </Column>
      )}
      <TaskGroup
        {...props}
        title={t('childMode.beforeBed')}
        picture={SLOT_PICTURES.night}
        isNow
        entries={lastEvening}
      />
      {slots.map((slot) => (
        <TaskGroup
          key={slot}
          {...props}
          title={t(`slot.${slot}`)}
          picture={SLOT_PICTURES[slot]}
          isNow={slot === presentSlot && !isSmallHours}
          entries={drawn.filter(({ task }) => task.slot === slot)}
        />
      ))}
      {earlierClaims > 0 && (
        <Callout icon="hourglass" text={t('childMode.earlierClaims', { tasks: earlierClaims })} />
      )}
      <DoneSoFar child={child} />
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs - 1 },
  cell: { padding: space.xs + 1 },
  slotPicture: { margin: -space.sm + 2 },
});
