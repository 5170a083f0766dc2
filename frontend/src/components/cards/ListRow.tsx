import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../buttons/AppPressable';
import { TextRow } from '../layout/TextRow';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Takes the place of the chevron. Never a button where the row itself is one. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, leading, trailing, onPress }: Props): ReactElement {
  const chevron = onPress && <Icon name="chevron-forward" tone="muted" size={20} />;
  const content = (
    <TextRow leading={leading} trailing={trailing ?? chevron} words={title}>
      <AppText variant="strong">{title}</AppText>
      {Boolean(detail) && (
        <AppText variant="small" tone="muted">
          {detail}
        </AppText>
      )}
    </TextRow>
  );
  if (!onPress) return content;
  return (
    <AppPressable onPress={onPress} style={styles.target}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
