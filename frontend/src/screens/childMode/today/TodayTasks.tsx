import { slotsFrom, UNKNOWN, type OrUnknown, type Slot, type TaskEntry } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { PictureTile } from '../../../components/cards/PictureTile';
import { Callout } from '../../../components/feedback/Callout';
import { Column, Row } from '../../../components/layout/Stack';
import { AppText } from '../../../components/text/AppText';
import { useClaims, useCurrentSlot, useDayEntries, useToday } from '../../../hooks/data';
import { markInstance } from '../../../services/marks';
import { space } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';
import { DoneSoFar } from '../components/DoneSoFar';
import { TaskTile, TeenTaskRow } from './TaskViews';

const SLOT_PICTURES: Record<OrUnknown<Slot>, string> = {
  morning: '🐓',
  noon: '☀️',
  evening: '🏡',
  night: '🌙',
  unknown: '🌈',
};
const MIN_TILE_WIDTH = 160;
const MAX_COLUMNS = 3;

interface Props extends ChildViewProps {
  onClaimed: (instanceId: string) => void;
}

/** Only an open task can be tapped, so a second tap never takes a claim back. */
const ChildTask = memo(function ChildTask({
  entry,
  onClaimed,
  ...viewProps
}: Props & { entry: TaskEntry }): ReactElement {
  const { t } = useTranslation();
  const { instance, task } = entry;
  const state =
    instance.status === 'claimed' || instance.status === 'done' ? instance.status : 'open';
  const label = t(`childMode.taskSpoken.${state}`, { title: task.title, points: instance.points });
  const Face = isTeen(viewProps.band) ? TeenTaskRow : TaskTile;
  const face = <Face {...viewProps} entry={entry} state={state} />;

  return state === 'open' ? (
    <AppPressable
      aria-label={label}
      onPress={() => markInstance(instance, 'claimed') && onClaimed(instance.id)}
      style={styles.whole}
    >
      {face}
    </AppPressable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.whole}>
      {face}
    </View>
  );
});

export function TodayTasks(props: Props): ReactElement {
  const { child, band } = props;
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const presentSlot = useCurrentSlot();
  const entries = useDayEntries(today, child.id);
  const earlierClaims = useClaims().filter(
    ({ instance }) => instance.childId === child.id && instance.date < today,
  ).length;

  const columns = Math.min(MAX_COLUMNS, Math.floor(width / (MIN_TILE_WIDTH * fontScale)));
  // On a phone three exact thirds can round to more than the whole, and wrap.
  const cellWidth = `${99.99 / (isTeen(band) ? 1 : Math.max(1, columns))}%` as const;

  const slots = ([...slotsFrom(presentSlot), UNKNOWN] as const).map((slot) => {
    const inSlot = entries.filter(({ task }) => task.slot === slot);
    if (inSlot.length === 0) return null;
    return (
      <Column key={slot} gap="xs">
        <Row gap="sm">
          {!isTeen(band) && (
            <View style={styles.slotPicture}>
              <PictureTile emoji={SLOT_PICTURES[slot]} color={null} />
            </View>
          )}
          <AppText variant={isTeen(band) ? 'strong' : 'heading'} level={2}>
            {t(`slot.${slot}`)}
          </AppText>
          {slot === presentSlot && (
            <AppText variant="label" tone="accent">
              {t('childMode.now')}
            </AppText>
          )}
        </Row>
        <View style={styles.grid}>
          {inSlot.map((entry) => (
            <View key={entry.instance.id} style={[styles.cell, { width: cellWidth }]}>
              <ChildTask {...props} entry={entry} />
            </View>
          ))}
        </View>
      </Column>
    );
  });

  return (
    <Column gap="sm">
      {entries.length === 0 && (
        <Column centered gap="none">
          {!isTeen(band) && <PictureTile emoji="🪁" size={180} color={null} />}
          <AppText tone="muted" centered>
            {t('childMode.freeDay')}
          </AppText>
        </Column>
      )}
      {slots}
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
  whole: { flexGrow: 1 },
  slotPicture: { margin: -space.sm + 2 },
});
