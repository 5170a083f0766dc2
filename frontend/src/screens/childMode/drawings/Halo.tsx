import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radii, motion, PASTELS, sizes, tintOf } from '../../../theme';
import { PopIn } from './PopIn';

const SIZE = 280;
const RING = 200;
const SPARKLE = 'M0-10Q2-2 10 0Q2 2 0 10Q-2 2-10 0Q-2-2 0-10Z';
const PETAL = 'M0-9Q9 0 0 9Q-9 0 0-9Z';
const CONFETTI = [...Object.values(PASTELS), ...Object.values(PASTELS)];

interface Props {
  color: string;
  isFestive: boolean;
  children: ReactNode;
}

/**
 * A picture in two rings of light, with petals and sparkles around it for good news. It shrinks to
 * the room that the words under it leave.
 */
export function Halo({ color, isFestive, children }: Props): ReactElement {
  const [room, setRoom] = useState(0);
  const glow = { backgroundColor: tintOf(color, 0.2) };
  const size = isFestive ? SIZE : RING;
  const drawing = (
    <View style={[styles.middle, styles.drawing, { transform: [{ scale: room / size }] }]}>
      {isFestive && (
        <PopIn delayMs={motion.quickMs} style={StyleSheet.absoluteFill}>
          <Svg viewBox="-140 -140 280 280" width={SIZE} height={SIZE}>
            {CONFETTI.map((fill, index) => {
              const transform = `rotate(${(index * 360) / CONFETTI.length}) translate(0 ${114 + ((index * 7) % 16)})`;
              return index % 3 === 2 ? (
                <Circle key={index} r={4} fill={fill} transform={transform} />
              ) : (
                <Path
                  key={index}
                  d={index % 3 ? PETAL : SPARKLE}
                  fill={fill}
                  transform={transform}
                />
              );
            })}
          </Svg>
        </PopIn>
      )}
      <PopIn style={[styles.middle, styles.outerRing, glow]}>
        <View style={[styles.middle, styles.innerRing, glow]}>{children}</View>
      </PopIn>
    </View>
  );
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
      style={[styles.middle, styles.room, { maxHeight: size }]}
    >
      {drawing}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
  room: { flexGrow: 1, minHeight: sizes.childTouch, alignSelf: 'stretch' },
  drawing: { position: 'absolute', width: SIZE, height: SIZE },
  outerRing: { width: RING, height: RING, borderRadius: radii.round },
  innerRing: { width: 164, height: 164, borderRadius: radii.round },
});
