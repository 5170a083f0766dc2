import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TabRoutes } from '../../config/routes';
import { useWaitingRequests } from '../../hooks/data';
import { useIsWide } from '../../hooks/useIsWide';
import { radii, sizes, raisedSurface, space, themedStyles } from '../../theme';
import { AppLogo } from '../cards/AppLogo';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { TabButton } from './TabButton';

const TAB_ICONS = {
  Board: 'home',
  Library: 'book',
  Store: 'gift',
  Reports: 'stats-chart',
  Settings: 'settings',
} as const;

/** A white bar on a phone, a purple sidebar on a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const waiting = useWaitingRequests().length;

  const buttons = (state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
    const count = name === 'Store' ? waiting : 0;
    return (
      <TabButton
        key={name}
        icon={TAB_ICONS[name]}
        label={t(`tabs.${name}`)}
        spokenLabel={count > 0 ? t('tabs.storeWithRequests', { n: count }) : t(`tabs.${name}`)}
        count={count}
        isChosen={index === state.index}
        isInSidebar={isWide}
        onPress={() => navigation.navigate(name)}
      />
    );
  });

  const frame = isWide
    ? [styles.sidebar, { paddingTop: insets.top + space.lg }]
    : [
        styles.bar,
        { paddingBottom: insets.bottom, marginLeft: insets.left, marginRight: insets.right },
      ];
  return (
    <View role="navigation" style={frame}>
      {isWide && (
        <Row gap="xs">
          <AppLogo size={sizes.picture} />
          <AppText variant="heading" tone="onFill">
            {t('appName')}
          </AppText>
        </Row>
      )}
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        style={isWide ? styles.stacked : styles.abreast}
      >
        {buttons}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    ...raisedSurface(palette),
    paddingHorizontal: space.xs,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
  },
  sidebar: {
    width: sizes.sidebar,
    gap: space.xl,
    padding: space.lg,
    backgroundColor: palette.accentFill,
  },
  abreast: { flexDirection: 'row' },
  stacked: { gap: space.sm },
}));
