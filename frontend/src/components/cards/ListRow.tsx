import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../buttons/Tappable';
import { TextRow } from '../layout/TextRow';
import { Copy } from '../text/Copy';
import { Glyph } from '../text/Glyph';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Takes the place of the chevron. Never a button where the row itself is one. */
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({ title, detail, leading, trailing, onPress }: Props): ReactElement {
  const chevron = onPress && <Glyph name="chevron-forward" tone="muted" size={20} />;
  const content = (
    <TextRow leading={leading} trailing={trailing ?? chevron}>
      <Copy variant="strong">{title}</Copy>
      {Boolean(detail) && (
        <Copy variant="small" tone="muted">
          {detail}
        </Copy>
      )}
    </TextRow>
  );
  if (!onPress) return content;
  return (
    <Tappable onPress={onPress} style={styles.target}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
