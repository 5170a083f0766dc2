import type { Child } from '@aile-panosu/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { StarPill } from '../../../components/cards/StarPill';
import { Column, Row } from '../../../components/layout/Stack';
import { ChildName } from '../../../components/text/ChildName';
import { Icon } from '../../../components/text/Icon';
import { useIsShort } from '../../../hooks/useIsShort';
import { radii, sizes, space, themedStyles, tintOf } from '../../../theme';
import { ParentDoor } from './ParentDoor';

interface Props {
  child: Child;
  /** Each part starts at its top. */
  part: string;
  /** Hidden and not unmounted, so that the child comes back to the same place. */
  isCovered: boolean;
  scene: ReactNode;
  tabs: ReactNode;
  onOpenGate: () => void;
  onPassOn?: () => void;
  children: ReactNode;
}

/** A sky in the child's colour from edge to edge, the part that scrolls, and the tabs. */
export function ChildFrame({
  child,
  part,
  isCovered,
  scene,
  tabs,
  onOpenGate,
  onPassOn,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const skyStays = !useIsShort();

  const picture = <ChildIcon child={child} size={sizes.field} />;
  const sky = (
    <View style={[styles.sky, { paddingTop: top }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tintOf(child.color, 0.36) }]} />
      <Row gap="sm" style={[styles.measure, styles.nameRow]}>
        {onPassOn ? (
          <AppPressable aria-label={t('childMode.passOn')} onPress={onPassOn} style={styles.swap}>
            {picture}
            <View style={styles.swapSign}>
              <Icon name="swap-horizontal" size={18} tone="onFill" />
            </View>
          </AppPressable>
        ) : (
          picture
        )}
        <Column grow>
          <ChildName name={child.name} variant="title" level={1} maxFontSizeMultiplier={1} />
        </Column>
        <StarPill variant="balance" points={child.pointsBalance} />
        <ParentDoor onPress={onOpenGate} />
      </Row>
      {scene}
    </View>
  );

  return (
    <View
      style={[styles.page, { paddingLeft: left, paddingRight: right }, isCovered && styles.covered]}
    >
      <Column role="main" gap="none" grow>
        {skyStays && sky}
        <ScrollView key={part} tabIndex={0}>
          {!skyStays && sky}
          <Column gap="lg" style={[styles.measure, styles.content]}>
            {children}
          </Column>
        </ScrollView>
      </Column>
      {tabs}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  covered: { display: 'none' },
  sky: {
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderBottomLeftRadius: radii.bar,
    borderBottomRightRadius: radii.bar,
  },
  measure: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  nameRow: { paddingLeft: space.lg, paddingVertical: space.xs },
  swap: {
    width: sizes.childTouch,
    height: sizes.childTouch,
    marginLeft: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swapSign: {
    position: 'absolute',
    right: 0,
    bottom: 2,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: palette.accentFill,
  },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xl },
}));
