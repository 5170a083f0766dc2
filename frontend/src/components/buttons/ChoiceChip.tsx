import type { ReactElement, ReactNode } from 'react';
import { corner, extent, space, themedStyles } from '../../theme';
import { Copy } from '../text/Copy';
import { Glyph } from '../text/Glyph';
import { Tappable } from './Tappable';

export interface Choice<Value> {
  value: Value;
  label: string;
  picture?: ReactNode;
}

interface Props extends Omit<Choice<unknown>, 'value'> {
  isChosen: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function ChoiceChip({
  label,
  picture,
  isChosen,
  role = 'radio',
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const tone = isChosen ? 'onFill' : 'text';
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.chip, Boolean(picture) && styles.pictured, isChosen && styles.chosen]}
    >
      {picture}
      <Copy variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Copy>
      {isChosen && role === 'checkbox' && <Glyph name="checkmark" size={16} tone={tone} />}
    </Tappable>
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
    borderRadius: corner.chip,
    borderWidth: extent.line,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  pictured: { paddingLeft: space.xs + 2 },
  chosen: { backgroundColor: palette.accentFill, borderColor: palette.accent },
}));
