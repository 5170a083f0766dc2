import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { extent, space } from '../../theme';
import { AppMark } from '../cards/AppMark';
import { Copy } from '../text/Copy';
import { Column } from './Flow';
import { PageFrame } from './PageFrame';

interface Props {
  title: string;
  lead: string;
  children: ReactNode;
}

/** A screen on the way to the Board: the app's mark over one narrow column. */
export function EntryPage({ title, lead, children }: Props): ReactElement {
  return (
    <PageFrame>
      <Column gap="lg" style={styles.middle}>
        <Column gap="xs" centered>
          <AppMark size={88} />
          <Copy variant="display" level={1} centered>
            {title}
          </Copy>
          <Copy tone="muted" centered>
            {lead}
          </Copy>
        </Column>
        {children}
      </Column>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  middle: { margin: 'auto', width: '100%', maxWidth: extent.sheet, paddingTop: space.lg },
});
