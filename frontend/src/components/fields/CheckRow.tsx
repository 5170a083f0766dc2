import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Tappable } from '../buttons/Tappable';
import { Copy } from '../text/Copy';
import { TickMark } from './TickMark';

interface Props {
  label: string;
  value: boolean;
  onChange: (isTicked: boolean) => unknown;
}

export function CheckRow({ label, value, onChange }: Props): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <TickMark state={value ? 'ticked' : 'open'} size={28} />
      <Copy>{label}</Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
