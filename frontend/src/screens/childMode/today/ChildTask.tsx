import type { TaskEntry } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Icon } from '../../../components/text/Icon';
import { markInstance } from '../../../services/marks';
import { radii, raisedSurface, sizes, space, themedStyles } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';
import { TaskTile, TeenTaskRow } from './TaskViews';

interface Props extends ChildViewProps {
  entry: TaskEntry;
  onClaimed: (instanceId: string) => void;
}

/** A claim is taken back by a button of its own, so a second tap on the task never does. */
export const ChildTask = memo(function ChildTask({
  entry,
  onClaimed,
  ...viewProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
    <>
      <View accessible role="group" aria-label={label} style={styles.whole}>
        {face}
      </View>
      {state === 'claimed' && (
        <AppPressable
          aria-label={t('childMode.takeBackClaim', { title: task.title })}
          onPress={() => markInstance(instance, 'returned')}
          style={[styles.takeBack, isTeen(viewProps.band) && styles.overPicture]}
        >
          <View style={styles.disc}>
            <Icon name="arrow-undo" tone="accent" />
          </View>
        </AppPressable>
      )}
    </>
  );
});

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  whole: { flexGrow: 1 },
  takeBack: {
    ...CENTERED,
    position: 'absolute',
    top: 0,
    left: 0,
    width: sizes.childTouch,
    height: sizes.childTouch,
  },
  overPicture: { left: space.sm, top: '50%', marginTop: -sizes.childTouch / 2 },
  disc: {
    ...raisedSurface(palette),
    ...CENTERED,
    width: sizes.field,
    height: sizes.field,
    borderRadius: radii.round,
  },
}));
