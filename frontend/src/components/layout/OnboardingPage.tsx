import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, space } from '../../theme';
import { AppLogo } from '../cards/AppLogo';
import { AppText } from '../text/AppText';
import { PageFrame } from './PageFrame';
import { Column } from './Stack';

interface Props {
  title: string;
  lead: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen on the way to the Board: the app's mark over one narrow column. */
export function OnboardingPage({ title, lead, footer, children }: Props): ReactElement {
  return (
    <PageFrame footer={footer}>
      <Column gap="lg" style={styles.middle}>
        <Column gap="xs" centered>
          <AppLogo size={88} />
          <AppText variant="display" level={1} centered>
            {title}
          </AppText>
          <AppText tone="muted" centered>
            {lead}
          </AppText>
        </Column>
        {children}
      </Column>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  middle: { margin: 'auto', width: '100%', maxWidth: sizes.sheet, paddingTop: space.lg },
});
