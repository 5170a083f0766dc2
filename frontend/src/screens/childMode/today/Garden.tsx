import type { TaskInstance } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/text/AppText';
import { useCurrentSlot } from '../../../hooks/data';
import { radii, sizes, space, themedStyles } from '../../../theme';
import { Meadow } from '../drawings/Meadow';
import { PopIn } from '../drawings/PopIn';
import { StarFlower } from '../drawings/StarFlower';

const PLANT_WIDTH = 34;
const GOLDEN_RATIO = 0.618;

/** Each task has its own spot, and tasks that follow each other get spots far apart. */
function scattered(instances: TaskInstance[]): TaskInstance[] {
  return instances
    .map((instance, index) => ({ instance, spot: (0.4 + index * GOLDEN_RATIO) % 1 }))
    .sort((a, b) => a.spot - b.spot)
    .map(({ instance }) => instance);
}

interface Props {
  instances: TaskInstance[];
  color: string;
  line: string;
}

/** A bud for each claim and a star-flower for each done task. An open task leaves only grass. */
export function Garden({ instances, color, line }: Props): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isNight = useCurrentSlot() === 'night';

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
          <View style={styles.bed}>{plants}</View>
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
  behind: { bottom: space.lg },
  inFront: { bottom: 2, zIndex: 1 },
}));
