import type { ReactElement, ReactNode } from 'react';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { AppPressable } from './AppPressable';

export interface Choice<Value> {
  value: Value;
  label: string;
  picture?: ReactNode;
}

interface Props extends Omit<Choice<unknown>, 'value'> {
  isChosen: boolean;
  role?: 'radio' | 'checkbox';
  /** Narrow, with its tick underneath, so that a week fits on one line. */
  isDense?: boolean;
  onPress: () => void;
}

export function ChoiceChip({
  label,
  picture,
  isChosen,
  role = 'radio',
  isDense,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = isChosen ? 'onFill' : 'text';
  return (
    <AppPressable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.chip,
        Boolean(picture) && styles.pictured,
        isDense && styles.dense,
        isChosen && styles.chosen,
      ]}
    >
      {picture}
      <AppText
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isDense ? 1.3 : 2}
      >
        {label}
      </AppText>
      {role === 'checkbox' && (
        <Icon name={isChosen ? 'checkmark' : 'ellipse-outline'} size={16} tone={tone} />
      )}
    </AppPressable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    maxWidth: 280,
    paddingHorizontal: space.md + 2,
    borderRadius: radii.chip,
    borderWidth: sizes.line,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  // One long name must not push the other children out of sight.
  pictured: { maxWidth: 200, paddingLeft: space.xs + 2 },
  dense: {
    flex: 1,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: 0,
    paddingVertical: space.xs + 2,
    borderRadius: radii.tile,
  },
  chosen: { backgroundColor: palette.accentFill, borderColor: palette.accent },
}));
