import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radii, sizes, raisedSurface, themedStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { AppPressable } from './AppPressable';
import type { SelectProps } from './ChipRow';
import type { Choice } from './ChoiceChip';

export interface Segment<Value> extends Choice<Value> {
  /** Drawn on its corner, with the label that says the same to a screen reader. */
  badge?: ReactNode;
  spokenLabel?: string;
}

interface Props<Value> extends SelectProps<Value> {
  choices: readonly Segment<Value>[];
}

/** Tabs within a screen. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <AppPressable
            key={String(choice.value)}
            role="tab"
            aria-label={choice.spokenLabel}
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <AppText
              variant="label"
              tone={isChosen ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.3}
              centered
            >
              {choice.label}
            </AppText>
            {choice.badge}
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    // At large text a second line is better than broken words.
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radii.button,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radii.chip,
    borderColor: 'transparent',
    borderWidth: sizes.line,
  },
  chosen: raisedSurface(palette),
}));
