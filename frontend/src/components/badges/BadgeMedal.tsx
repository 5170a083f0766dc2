import type { BadgeKey } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PASTELS, usePalette } from '../../theme';
import { PictureTile } from '../cards/PictureTile';

const MEDALS: Record<BadgeKey, { emoji: string; color: string }> = {
  first_task: { emoji: '🌱', color: PASTELS.green },
  tasks_10: { emoji: '🌷', color: PASTELS.pink },
  tasks_50: { emoji: '🌳', color: PASTELS.orange },
  tasks_100: { emoji: '🏔️', color: PASTELS.sky },
  streak_7: { emoji: '🌈', color: PASTELS.lavender },
  streak_30: { emoji: '🚀', color: PASTELS.blue },
  first_reward: { emoji: '🎁', color: PASTELS.yellow },
  area_20: { emoji: '🧭', color: PASTELS.peach },
};

const SCALLOPS = Array.from({ length: 12 }, (_, index) => ({
  cx: 50 + 33 * Math.cos((index * Math.PI) / 6),
  cy: 46 + 33 * Math.sin((index * Math.PI) / 6),
}));

interface Props {
  badgeKey: BadgeKey;
  isEarned: boolean;
  size: number;
}

/** An earned badge is a rosette. One still to come keeps its colours, inside a dotted ring. */
export function BadgeMedal({ badgeKey, isEarned, size }: Props): ReactElement {
  const palette = usePalette();
  const { emoji, color } = MEDALS[badgeKey];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        {isEarned ? (
          <>
            <Path
              d="M32 70L22 96L35 92L42 100L50 78L58 100L65 92L78 96L68 70Z"
              fill={PASTELS.purple}
            />
            {SCALLOPS.map((centre, index) => (
              <Circle key={index} {...centre} r={10} fill={color} />
            ))}
            <Circle cx={50} cy={46} r={31} fill={palette.card} />
          </>
        ) : (
          <Circle
            cx={50}
            cy={46}
            r={38.2}
            fill={color}
            fillOpacity={0.14}
            stroke={color}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="0.1 9.9"
          />
        )}
      </Svg>
      <View style={[styles.face, { top: size * 0.14 }]}>
        <PictureTile emoji={emoji} size={size * 0.64} color={null} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ face: { position: 'absolute', alignSelf: 'center' } });
