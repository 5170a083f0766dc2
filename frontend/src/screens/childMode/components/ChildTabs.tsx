import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { PictureTile } from '../../../components/cards/PictureTile';
import { TabButton } from '../../../components/navigation/TabButton';
import { AppText } from '../../../components/text/AppText';
import { radii, sizes, raisedSurface, space, themedStyles, tintOf } from '../../../theme';
import { isTeen, type ChildViewProps } from '../childView';

const PARTS = [
  { name: 'today', emoji: '🌻', icon: 'checkmark-circle' },
  { name: 'store', emoji: '🎁', icon: 'gift' },
  { name: 'badges', emoji: '🏅', icon: 'ribbon' },
] as const;
export type ChildPart = (typeof PARTS)[number]['name'];

interface Props extends ChildViewProps {
  part: ChildPart;
  onChange: (part: ChildPart) => void;
}

export function ChildTabs({ child, band, part, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const lit = { backgroundColor: tintOf(child.color, 0.32), borderColor: child.color };

  const buttons = PARTS.map(({ name, emoji, icon }) => {
    const label = t(`childMode.parts.${name}`);
    const isChosen = name === part;
    const choose = (): void => onChange(name);
    return isTeen(band) ? (
      <TabButton
        key={name}
        icon={icon}
        label={label}
        spokenLabel={label}
        count={0}
        isChosen={isChosen}
        isInSidebar={false}
        onPress={choose}
      />
    ) : (
      <AppPressable
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={isChosen}
        onPress={choose}
        style={[styles.pictureTab, isChosen && lit]}
      >
        <View style={styles.picture}>
          <PictureTile emoji={emoji} size={sizes.button} color={null} />
        </View>
        <AppText variant="label" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      </AppPressable>
    );
  });

  return (
    <View role="navigation" style={[styles.tray, { marginBottom: Math.max(bottom, space.sm) }]}>
      <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tray: { alignItems: 'center', paddingHorizontal: space.sm },
  tabs: {
    ...raisedSurface(palette),
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.column,
    minHeight: sizes.childTouch + space.md,
    padding: space.xs,
    borderRadius: radii.bar,
  },
  pictureTab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  picture: { marginVertical: -space.sm },
}));
