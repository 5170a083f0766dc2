import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StarFlower } from './StarFlower';

const STEMS = [
  { rotate: '-30deg', width: 58, height: 122 },
  { rotate: '30deg', width: 58, height: 122 },
  { rotate: '0deg', width: 72, height: 152 },
];

export function Bouquet(): ReactElement {
  return (
    <View style={styles.bunch}>
      {STEMS.map(({ rotate, ...size }) => (
        <View key={rotate} style={[styles.stem, { transform: [{ rotate }] }]}>
          <StarFlower {...size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bunch: { width: 152, height: 152, alignItems: 'center' },
  stem: { position: 'absolute', bottom: 0, transformOrigin: 'bottom' },
});
