import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { AppText } from '../text/AppText';
import { CheckIndicator } from './CheckIndicator';

interface Props {
  label: string;
  value: boolean;
  onChange: (isTicked: boolean) => unknown;
}

export function CheckboxRow({ label, value, onChange }: Props): ReactElement {
  return (
    <AppPressable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <CheckIndicator state={value ? 'ticked' : 'open'} size={28} />
      <AppText>{label}</AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
