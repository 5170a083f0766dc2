import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { ListRow } from '../cards/ListRow';
import { useField, type FieldProps } from './useField';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function ToggleRow({ label, hint, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
  return (
    <AppPressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow title={label} detail={hint} trailing={track} />
    </AppPressable>
  );
}

export function ToggleField<Values extends FieldValues>(
  field: FieldProps<Values, boolean>,
): ReactElement {
  const { value, onChange } = useField<Values, boolean>(field);
  return <ToggleRow label={field.label} hint={field.hint} value={value} onChange={onChange} />;
}

const useStyles = themedStyles((palette) => ({
  row: { justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.accentFill },
  knob: { width: 26, height: 26, borderRadius: radii.round, backgroundColor: palette.onFill },
}));
