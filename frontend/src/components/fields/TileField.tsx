import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { radii, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import type { Choice } from '../buttons/ChoiceChip';
import { Row } from '../layout/Stack';
import { Icon } from '../text/Icon';
import { FormField } from './FormField';
import { useField, type FieldProps } from './useField';

/** The size of a choice's picture. Six tiles fit across a phone 360 wide. */
export const TILE_PICTURE_SIZE = 44;

interface Props<Values extends FieldValues> extends FieldProps<Values, string> {
  choices: readonly Choice<string>[];
  children?: ReactNode;
}

/** One choice among pictures. The chosen one has a border and a corner tick. */
export function TileField<Values extends FieldValues>({
  choices,
  children,
  ...field
}: Props<Values>): ReactElement {
  const styles = useStyles();
  const { value: chosen, onChange, frame } = useField<Values, string>(field);
  return (
    <FormField {...frame}>
      <Row role="radiogroup" aria-label={frame.label} gap="xs" wrap>
        {choices.map(({ value, label, picture }) => (
          <AppPressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === chosen}
            onPress={() => onChange(value)}
            style={[styles.tile, value === chosen && styles.chosen]}
          >
            {picture}
            {value === chosen && (
              <View style={styles.tick}>
                <Icon name="checkmark" size={14} tone="onFill" />
              </View>
            )}
          </AppPressable>
        ))}
      </Row>
      {children}
    </FormField>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { borderWidth: 3, borderColor: 'transparent', borderRadius: radii.tile },
  chosen: { borderColor: palette.accent },
  tick: {
    position: 'absolute',
    top: -space.sm,
    right: -space.sm,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: palette.accentFill,
  },
}));
