import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { Icon } from '../../../components/text/Icon';
import { sizes, space } from '../../../theme';

export function ParentDoor({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppPressable aria-label={t('childMode.door')} onPress={onPress} style={styles.door}>
      <Icon name="exit-outline" size={26} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  door: {
    width: sizes.childTouch,
    height: sizes.childTouch,
    marginLeft: -space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
