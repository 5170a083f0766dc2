import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { CHILD_COLORS, PASTELS, usePalette } from '../../../theme';

const STRETCH = 400;
const VALLEY_AT = 300;
const HEIGHT = 110;
const FAR_HILLS = 'M0 52C50 52 60 28 120 28S200 66 270 66S350 52 401 52V110H0Z';
const NEAR_HILLS = 'M0 78C60 78 90 86 150 86S250 70 310 70S370 78 401 78V110H0Z';
const GRASS =
  'M22 100l-3-6m6 6l1-8m3 8l4-5M150 104l-3-6m6 6l2-7M262 101l-3-6m6 6l1-8m3 8l4-5M352 96l-3-6m6 6l2-7';

/** Hills as wide as the screen, with the sun or the moon behind them. */
export const Meadow = memo(function Meadow({
  width,
  isNight,
}: {
  width: number;
  isNight: boolean;
}): ReactElement {
  const { growthFill, onFill } = usePalette();
  const stretches = Array.from({ length: Math.ceil(width / STRETCH) }, (_, index) => index);
  const middleValley = Math.floor(width / 2 / STRETCH) * STRETCH + VALLEY_AT;
  const light = { cx: middleValley, cy: 64, fill: isNight ? onFill : PASTELS.peach };
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width={width} height={HEIGHT}>
        <Circle {...light} r={31} opacity={0.4} />
        <Circle {...light} r={22} />
        {stretches.map((index) => (
          <G key={index} transform={`translate(${index * STRETCH} 0)`}>
            <Path d={FAR_HILLS} fill={CHILD_COLORS.mint} />
            <Path d={NEAR_HILLS} fill={PASTELS.green} />
            <Path
              d={GRASS}
              stroke={growthFill}
              strokeWidth={2}
              strokeLinecap="round"
              opacity={0.5}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ ground: { position: 'absolute', left: 0, bottom: 0 } });
