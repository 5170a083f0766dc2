import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row } from '../layout/Stack';
import { ChoiceChip, type Choice } from './ChoiceChip';

export interface SelectProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among chips: on one line that scrolls sideways, or wrapped. */
export function ChipRow<Value>({
  label,
  choices,
  value,
  onChange,
  wrap,
}: SelectProps<Value> & { wrap?: boolean }): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} gap="sm" wrap={wrap}>
      {choices.map(({ value: own, ...chip }) => (
        <ChoiceChip
          key={String(own)}
          {...chip}
          isChosen={own === value}
          onPress={() => onChange(own)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.toPageEdges}
      contentContainerStyle={styles.inset}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toPageEdges: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -space.lg,
    marginVertical: -space.xs,
  },
  // The room above and below is for the focus ring.
  inset: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
