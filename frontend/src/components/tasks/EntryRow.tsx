import type { Day } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskEntry } from '../../hooks/data';
import { markDone, markInstance } from '../../services/marks';
import { hideToast } from '../../store/toastStore';
import { radii, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { ListRow } from '../cards/ListRow';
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

/** One tap marks it done, the next undoes that. */
export const EntryRow = memo(function EntryRow({
  entry: { instance, task },
  birthDate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, points } = instance;
  const isDone = status === 'done';
  const state = status === 'claimed' || status === 'missed' ? [t(`entry.${status}`)] : [];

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
