import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corner, extent, raisedSurface, space, themedStyles } from '../../theme';
import { Copy } from '../text/Copy';
import type { OneOf } from './ChipRow';
import { Tappable } from './Tappable';

/** Tabs within a screen. */
export function SegmentSwitch<Value>({
  label,
  choices,
  value,
  onChange,
}: OneOf<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {choices.map((choice) => {
        const isChosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Copy
              variant="label"
              tone={isChosen ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.3}
              centered
            >
              {choice.label}
            </Copy>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corner.button,
    backgroundColor: palette.sunken,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.chip,
    borderColor: 'transparent',
    borderWidth: extent.line,
  },
  chosen: raisedSurface(palette),
}));
