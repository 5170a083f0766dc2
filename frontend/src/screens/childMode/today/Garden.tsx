import { treeSizesOf, type Child, type TaskInstance } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useCurrentSlot, useIsSmallHours } from '../../../hooks/data';
import { radii, sizes, space, themedStyles } from '../../../theme';
import { Meadow } from '../drawings/Meadow';
import { PopIn } from '../drawings/PopIn';
import { StarFlower } from '../drawings/StarFlower';
import { Tree } from '../drawings/Tree';

const PLANT_WIDTH = 34;
const GOLDEN_RATIO = 0.618;
/** Where each new tree stands, in percent of the bed's width. */
const TREE_SPOTS = [36, 62, 12, 96, 49, 24, 80, 2, 70];

/** Each task has its own spot, and tasks that follow each other get spots far apart. */
function scattered(instances: TaskInstance[]): TaskInstance[] {
  return instances
    .map((instance, index) => ({ instance, spot: (0.4 + index * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.spot - b.spot)
    .map(({ instance }) => instance);
}

interface Props {
  child: Child;
  instances: TaskInstance[];
  line: string;
}

/** A bud for each claim and a star-flower for each done task, among trees that outlast the day. */
export function Garden({ child: { color, doneCount }, instances, line }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isSmallHours = useIsSmallHours();
  const isNight = useCurrentSlot() === 'night' || isSmallHours;

  const plants = scattered(instances).map(({ id, status }, index) => {
    if (status !== 'claimed' && status !== 'done') return null;
    const isTall = index % 2 === 0;
    const left = `${((index + 0.5) / instances.length) * 100}%` as const;
    return (
      <PopIn
        key={id + status}
        style={[styles.plant, isTall ? styles.behind : styles.inFront, { left }]}
      >
        <StarFlower
          width={PLANT_WIDTH}
          height={isTall ? 62 : 48}
          budColor={status === 'claimed' ? color : undefined}
        />
      </PopIn>
    );
  });

  const trees = treeSizesOf(doneCount).map((size, index) => (
    <View key={index} style={[styles.tree, { left: `${TREE_SPOTS[index] ?? 0}%` }]}>
      <Tree size={size} />
    </View>
  ));

  return (
    <View>
      <Meadow width={width} isNight={isNight} />
      <View style={styles.scene}>
        <StarFlower width={80} height={128} />
        <View style={styles.beside}>
          <View style={styles.bubble}>
            <View style={styles.tail} />
            <AppText role="status" aria-live="polite" variant="strong">
              {line}
            </AppText>
          </View>
          <View style={styles.bed}>
            {trees.length > 0 && (
              <View
                accessible
                role="img"
                aria-label={t('childMode.trees', { tasks: doneCount })}
                style={StyleSheet.absoluteFill}
              >
                {trees}
              </View>
            )}
            {plants}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: space.md,
  },
  beside: { flex: 1 },
  // As high as two lines, so that a new line moves no tile.
  bubble: {
    justifyContent: 'center',
    minHeight: sizes.button,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.chip,
    backgroundColor: palette.card,
  },
  tail: {
    position: 'absolute',
    left: -5,
    top: 22,
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: palette.card,
    transform: [{ rotate: '45deg' }],
  },
  bed: { height: 82, marginLeft: -space.md, marginRight: space.sm },
  plant: { position: 'absolute', marginLeft: -PLANT_WIDTH / 2, transformOrigin: 'bottom' },
  tree: {
    position: 'absolute',
    bottom: space.md,
    width: 60,
    marginLeft: -30,
    alignItems: 'center',
  },
  behind: { bottom: space.lg },
  inFront: { bottom: 2, zIndex: 1 },
}));
