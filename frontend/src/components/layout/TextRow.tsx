import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { wordWidth, type Gap } from '../../theme';
import { Row } from './Stack';

/** As many as `wordWidth` holds. */
const USUAL_LETTERS = 10;
const MOST_WORD_WIDTHS = 2;

interface Props {
  leading?: ReactNode;
  trailing?: ReactNode;
  gap?: Gap;
  /** The width of the pictures that stand among the children. */
  pictures?: number;
  /** The text, where it is a family's own and may have a word longer than any of the app's. */
  words?: string;
  children: ReactNode;
}

/** Text between two things. Where its words would break, the trailing one moves under it. */
export function TextRow({
  leading,
  trailing,
  gap,
  pictures = 0,
  words = '',
  children,
}: Props): ReactElement {
  const letters = Math.max(...words.split(' ').map((word) => word.length));
  const room = wordWidth() * Math.min(MOST_WORD_WIDTHS, Math.max(1, letters / USUAL_LETTERS));
  return (
    <Row wrap gap={gap} style={styles.row}>
      {leading}
      <View style={[styles.text, { flexBasis: pictures + room }]}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
});
