import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, space, themedStyles } from '../../theme';
import { Row } from '../layout/Stack';

interface Props {
  summary: ReactNode;
  /** The answers: beside the summary where there is room, else under it. */
  children: ReactNode;
}

/** Something that waits for a parent's answer. */
export function WaitingRow({ summary, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="sm" wrap style={styles.box}>
      <View style={styles.summary}>{summary}</View>
      <Row gap="sm" wrap style={styles.answers}>
        {children}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    marginHorizontal: -space.xs,
    padding: space.md,
    borderRadius: radii.chip,
    backgroundColor: palette.card,
  },
  summary: { flexGrow: 100, flexShrink: 1, flexBasis: 260 },
  answers: { flexGrow: 1, flexShrink: 1 },
}));
