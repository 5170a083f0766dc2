import type { Day } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pictureOf } from '../../content/pictures';
import type { TaskEntry } from '../../hooks/data';
import { useSteadyToggle } from '../../hooks/useSteadyToggle';
import { hasUnsentMark, markDone, markInstance } from '../../services/marks';
import { hideToast } from '../../store/toastStore';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { IconButton } from '../buttons/IconButton';
import { PictureTile } from '../cards/PictureTile';
import { CheckIndicator } from '../fields/CheckIndicator';
import { AppText } from '../text/AppText';
import { TaskPicture } from './TaskPicture';

const PICTURE_SIZE = 36;

const TICK_STATES = {
  pending: 'open',
  missed: 'open',
  claimed: 'waiting',
  done: 'ticked',
} as const;

interface Props {
  entry: TaskEntry;
  /** Suits the praise to the child's age. */
  birthDate: Day;
  /** When the task was due. The list of claims shows it in place of the state. */
  when?: string;
}

/** The detail keeps to one line, so that a row is as high in every state. */
function Words({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View style={useStyles().words}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {detail}
      </AppText>
    </View>
  );
}

function SetAsideRow({ entry: { instance, task } }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <PictureTile emoji={pictureOf(task)} size={PICTURE_SIZE} color={null} />
      <Words
        title={task.title}
        detail={t(instance.status === 'missed' ? 'setAside.past' : 'setAside.today')}
      />
      <View style={styles.bringBack}>
        <IconButton
          icon="arrow-undo"
          label={t('setAside.bringBack', { title: task.title })}
          onPress={() => markInstance(instance, 'pending')}
        />
      </View>
    </View>
  );
}

function TickRow({ entry: { instance, task }, birthDate, when }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, points, once } = instance;
  const isDone = status === 'done';
  const state = [
    once ? t('repeat.once') : when,
    !when && (status === 'claimed' || status === 'missed') && t(`entry.${status}`),
  ].filter(Boolean);

  function toggle(): void {
    if (!isDone) return markDone(instance, birthDate);
    hideToast();
    markInstance(instance, 'pending');
  }

  const worth = t('common.points', { points });
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={[task.title, worth, ...state].join(', ')}
      accessibilityHint={isDone ? undefined : t('entry.tickHint')}
      onPress={useSteadyToggle(isDone, toggle, () => hasUnsentMark(instance.id))}
      style={[styles.row, isDone && styles.done]}
    >
      <TaskPicture task={task} size={PICTURE_SIZE} />
      <Words title={task.title} detail={[worth, ...state].join(' · ')} />
      <CheckIndicator state={TICK_STATES[status]} size={30} />
    </AppPressable>
  );
}

/** One tap marks it done, a later one undoes that. */
export const EntryRow = memo(function EntryRow(props: Props): ReactElement {
  return props.entry.instance.skipped ? <SetAsideRow {...props} /> : <TickRow {...props} />;
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm + 2,
    minHeight: sizes.touch,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.tile,
    // Parts two green rows without taking room between them.
    borderWidth: 1,
    borderColor: palette.card,
  },
  done: { backgroundColor: palette.growthSoft },
  words: { flex: 1 },
  bringBack: { marginVertical: -3, marginRight: -space.sm + 1 },
}));
