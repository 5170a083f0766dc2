import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, space, themedStyles } from '../../theme';
import { AppPressable } from '../buttons/AppPressable';
import { CountBadge } from '../cards/CountBadge';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

type Outlined<Name> = Name extends `${infer Filled}-outline` ? Filled : never;

interface Props {
  icon: Outlined<IconName> & IconName;
  label: string;
  spokenLabel: string;
  count: number;
  isChosen: boolean;
  isInSidebar: boolean;
  onPress: () => void;
}

export function TabButton({
  icon,
  label,
  spokenLabel,
  count,
  isChosen,
  isInSidebar,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const restingTone = isInSidebar ? 'onFill' : 'muted';
  const tone = isChosen ? 'accent' : restingTone;
  return (
    <AppPressable
      role="tab"
      aria-label={spokenLabel}
      aria-selected={isChosen}
      onPress={onPress}
      style={isInSidebar ? [styles.inSidebar, isChosen && styles.lit] : styles.inBar}
    >
      <View>
        <Icon name={isChosen ? icon : `${icon}-outline`} size={26} tone={tone} />
        <CountBadge count={count} overhang={space.sm + 2} />
      </View>
      <AppText
        variant={isInSidebar ? 'strong' : 'caption'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const useStyles = themedStyles((palette) => ({
  inBar: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm + 2,
    paddingBottom: space.sm,
  },
  inSidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    minHeight: sizes.picture,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
  },
  lit: { backgroundColor: palette.card },
}));
