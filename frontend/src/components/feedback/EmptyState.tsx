import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, PASTELS, space } from '../../theme';
import { PictureTile } from '../cards/PictureTile';
import { Column } from '../layout/Stack';
import { AppText } from '../text/AppText';

interface Props {
  emoji: string;
  title: string;
  body?: string;
  /** For a page that has no other heading. */
  level?: 1;
  /** The buttons that lead to the next step. */
  children?: ReactNode;
}

export function EmptyState({ emoji, title, body, level, children }: Props): ReactElement {
  return (
    <Column centered style={styles.frame}>
      <PictureTile emoji={emoji} size={88} color={PASTELS.yellow} />
      <AppText variant="heading" level={level} centered>
        {title}
      </AppText>
      {body !== undefined && (
        <AppText tone="muted" centered>
          {body}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: sizes.sheet, paddingVertical: space.xl },
});
