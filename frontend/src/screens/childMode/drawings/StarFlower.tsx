import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { PASTELS, usePalette } from '../../../theme';

const STAR = 'M50 11L59 27L77 31L65 45L67 63L50 55L33 63L35 45L23 31L41 27Z';
const FACE = 'M42 37V39M58 37V39M44 45Q50 51 56 45';
const LEAVES =
  'M50 101C50 87 62 80 76 82C75 96 64 102 50 101ZM50 106C50 94 40 88 27 90C28 102 38 107 50 106Z';
const BUD = 'M50 24C64 34 71 44 69 55C67 66 58 70 50 70C42 70 33 66 31 55C29 44 36 34 50 24Z';
const SEPALS = 'M30 52C40 52 47 58 50 64C53 58 60 52 70 52C70 66 60 73 50 73C40 73 30 66 30 52Z';
const ROUND = { strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function StarHead(): ReactElement {
  const { star, starEdge, onPastel } = usePalette();
  return (
    <>
      <Path d={STAR} fill={starEdge} stroke={starEdge} strokeWidth={14} {...ROUND} />
      <Path d={STAR} fill={star} stroke={star} strokeWidth={10} {...ROUND} />
      <Circle cx={37} cy={44} r={3.6} fill={PASTELS.coral} />
      <Circle cx={63} cy={44} r={3.6} fill={PASTELS.coral} />
      <Path d={FACE} fill="none" stroke={onPastel} strokeWidth={3.2} {...ROUND} />
    </>
  );
}

export function SmilingStar({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden viewBox="14 1 72 72" width={size} height={size}>
      <StarHead />
    </Svg>
  );
}

interface Props {
  width: number;
  /** The stem grows to fill it. */
  height: number;
  /** Draws a closed bud of this colour in place of the star. */
  budColor?: string;
}

/** The app's mark as a plant. */
export const StarFlower = memo(function StarFlower({
  width,
  height,
  budColor,
}: Props): ReactElement {
  const { growthFill, onFill } = usePalette();
  const foot = (72 * height) / width;
  return (
    <Svg aria-hidden viewBox={`14 0 72 ${foot}`} width={width} height={height}>
      <Path d={`M50 56V${foot - 3}`} stroke={growthFill} strokeWidth={5} {...ROUND} />
      <Path d={LEAVES} fill={growthFill} transform={`translate(0 ${foot - 113})`} />
      {budColor ? (
        <>
          <Path d={BUD} fill={budColor} stroke={onFill} strokeWidth={4} {...ROUND} />
          <Path d={SEPALS} fill={growthFill} />
        </>
      ) : (
        <StarHead />
      )}
    </Svg>
  );
});
