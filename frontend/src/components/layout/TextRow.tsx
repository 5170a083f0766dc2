import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordWidth, type Gap } from '../../theme';
import { Row } from './Stack';

interface Props {
  leading?: ReactNode;
  trailing?: ReactNode;
  gap?: Gap;
  /** The width of the pictures that stand among the children. */
  pictures?: number;
  children: ReactNode;
}

/** Text between two things. Where its words would break, the trailing one moves under it. */
export function TextRow({ leading, trailing, gap, pictures = 0, children }: Props): ReactElement {
  return (
    <Row wrap gap={gap} style={styles.row}>
      {leading}
      <View style={[styles.text, { flexBasis: pictures + wordWidth() }]}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
});
