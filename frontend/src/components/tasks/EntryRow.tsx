import type { Day } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pictureOf } from '../../content/pictures';
import type { TaskEntry } from '../../hooks/data';
import { markDone, markInstance } from '../../services/marks';
import { hideToast } from '../../store/toastStore';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { IconButton } from '../buttons/IconButton';
import { ListRow } from '../cards/ListRow';
import { PictureTile } from '../cards/PictureTile';
import { CheckIndicator } from '../fields/CheckIndicator';
import { TaskPicture } from './TaskPicture';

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
}

function SetAsideRow({ entry: { instance, task } }: Pick<Props, 'entry'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ListRow
        leading={<PictureTile emoji={pictureOf(task)} size={sizes.touch} color={null} />}
        title={task.title}
        detail={t(instance.status === 'missed' ? 'setAside.past' : 'setAside.today')}
        trailing={
          <IconButton
            icon="arrow-undo"
            label={t('setAside.bringBack', { title: task.title })}
            onPress={() => markInstance(instance, 'pending')}
          />
        }
      />
    </View>
  );
}

/** One tap marks it done, the next undoes that. */
export const EntryRow = memo(function EntryRow({ entry, birthDate }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { instance, task } = entry;
  if (instance.skipped) return <SetAsideRow entry={entry} />;

  const { status, points, once } = instance;
  const isDone = status === 'done';
  const state = [
    ...(once ? [t('repeat.once')] : []),
    ...(status === 'claimed' || status === 'missed' ? [t(`entry.${status}`)] : []),
  ];

  function toggle(): void {
    if (!isDone) return markDone(instance, birthDate);
    hideToast();
    markInstance(instance, 'pending');
  }

  return (
    <AppPressable
      role="checkbox"
      aria-checked={isDone}
      aria-label={[t('entry.label', { title: task.title, points }), ...state].join(', ')}
      accessibilityHint={isDone ? undefined : t('entry.tickHint')}
      onPress={toggle}
      style={[styles.row, isDone && styles.done]}
    >
      <ListRow
        leading={<TaskPicture task={task} />}
        title={task.title}
        detail={[t('common.points', { points }), ...state].join(' · ')}
        trailing={<CheckIndicator state={TICK_STATES[status]} />}
      />
    </AppPressable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs + 1,
    borderRadius: radii.tile + 2,
  },
  done: { backgroundColor: palette.growthSoft },
}));
