import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';

interface Props {
  label: string;
  hint?: string;
  problem?: string;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The problem stands above the field, where no keyboard can cover it. */
export function FormField({ label, hint, problem, ref, children }: Props): ReactElement {
  useAnnouncement(problem);
  return (
    <View ref={ref} style={styles.field}>
      <Row gap="sm" wrap>
        <AppText variant="label">{label}</AppText>
        {problem !== undefined && (
          <AppText role="alert" variant="label" tone="danger">
            {problem}
          </AppText>
        )}
      </Row>
      {children}
      {hint !== undefined && problem === undefined && (
        <AppText variant="small" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.sm } });
