import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../../components/cards/Panel';
import { Row } from '../../../components/layout/Stack';
import { sizes, space } from '../../../theme';

/** The children's cards: one under another on a phone, side by side where there is room. */
export function CardGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" wrap style={styles.grid}>
      {children}
    </Row>
  );
}

export function GridCard(panel: ComponentProps<typeof Panel>): ReactElement {
  return <Panel role="group" gap="none" {...panel} style={styles.card} />;
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 320,
    maxWidth: sizes.column,
    paddingTop: 0,
    paddingBottom: space.xs,
    paddingLeft: space.md,
    paddingRight: space.md,
  },
});
