import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, raisedSurface, space, themedStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { AppPressable } from './AppPressable';
import type { SelectProps } from './ChipRow';

/** Tabs within a screen. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: SelectProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <AppPressable
            key={String(choice.value)}
            role="tab"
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
          </AppPressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.button,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.chip,
    borderColor: 'transparent',
    borderWidth: sizes.line,
  },
  chosen: raisedSurface(palette),
}));
