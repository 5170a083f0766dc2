import { slotsFrom, type Slot, type TaskEntry } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { PictureTile } from '../../../components/cards/PictureTile';
import { Callout } from '../../../components/feedback/Callout';
import { Column, Row } from '../../../components/layout/Flow';
import { Copy } from '../../../components/text/Copy';
import { useClaims, useCurrentSlot, useDayEntries, useToday } from '../../../hooks/data';
import { markInstance } from '../../../services/marks';
import { space } from '../../../theme';
import { DoneSoFar } from '../components/DoneSoFar';
import { isSober, type Reader } from '../reader';
import { PictureCard, SoberRow } from './TaskFaces';

const SLOT_PICTURES: Record<Slot, string> = {
  morning: '🐓',
  noon: '☀️',
  evening: '🏡',
  night: '🌙',
};
const NARROWEST_TILE = 160;
const MOST_ABREAST = 3;

interface Props extends Reader {
  onClaimed: (instanceId: string) => void;
}

/** Only an open task can be tapped, so a second tap never takes a claim back. */
const ChildTask = memo(function ChildTask({
  entry,
  onClaimed,
  ...reader
}: Props & { entry: TaskEntry }): ReactElement {
  const { t } = useTranslation();
  const { instance, task } = entry;
  const state =
    instance.status === 'claimed' || instance.status === 'done' ? instance.status : 'open';
  const label = t(`childMode.taskSpoken.${state}`, { title: task.title, points: instance.points });
  const Face = isSober(reader.band) ? SoberRow : PictureCard;
  const face = <Face {...reader} entry={entry} state={state} />;

  return state === 'open' ? (
    <Tappable
      aria-label={label}
      onPress={() => markInstance(instance, 'claimed') && onClaimed(instance.id)}
      style={styles.whole}
    >
      {face}
    </Tappable>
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

  const tilesAbreast = Math.min(MOST_ABREAST, Math.floor(width / (NARROWEST_TILE * fontScale)));
  // On a phone three exact thirds can round to more than the whole, and wrap.
  const cellWidth = `${99.99 / (isSober(band) ? 1 : Math.max(1, tilesAbreast))}%` as const;

  const slots = slotsFrom(presentSlot).map((slot) => {
    const inSlot = entries.filter(({ task }) => task.slot === slot);
    if (inSlot.length === 0) return null;
    return (
      <Column key={slot} gap="xs">
        <Row gap="sm">
          {!isSober(band) && (
            <View style={styles.slotPicture}>
              <PictureTile emoji={SLOT_PICTURES[slot]} color={null} />
            </View>
          )}
          <Copy variant={isSober(band) ? 'strong' : 'heading'} level={2}>
            {t(`slot.${slot}`)}
          </Copy>
          {slot === presentSlot && (
            <Copy variant="label" tone="accent">
              {t('childMode.now')}
            </Copy>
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
          {!isSober(band) && <PictureTile emoji="🪁" size={180} color={null} />}
          <Copy tone="muted" centered>
            {t('childMode.freeDay')}
          </Copy>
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
