import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PASTELS, usePalette } from '../../../theme';

const TRUNK = 'M27 80L28 44H32L33 80Z';
const CROWN = 'M16 56A14 14 0 0 1 11 30A19 19 0 1 1 49 30A14 14 0 0 1 44 56Z';
const FRUIT = [
  [30, 20],
  [17, 42],
  [43, 40],
  [30, 37],
  [21, 28],
  [40, 27],
  [33, 49],
] as const;
const SAPLING_HEIGHT = 26;
const FULL_HEIGHT = 76;

/** From a sapling just above 0 to a tree full of fruit at 1. */
export const Tree = memo(function Tree({ size }: { size: number }): ReactElement {
  const { growthFill, starEdge } = usePalette();
  const height = SAPLING_HEIGHT + size * (FULL_HEIGHT - SAPLING_HEIGHT);
  return (
    <Svg aria-hidden viewBox="0 0 60 80" width={height * 0.75} height={height}>
      <Path d={TRUNK} fill={starEdge} />
      <Path d={CROWN} fill={growthFill} />
      {FRUIT.slice(0, Math.floor(size * FRUIT.length)).map(([cx, cy]) => (
        <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={3} fill={PASTELS.coral} />
      ))}
    </Svg>
  );
});
