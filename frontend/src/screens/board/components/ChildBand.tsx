import { isAllDone, type ChildIdentity } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { BalanceButton } from '../../../components/buttons/BalanceButton';
import { ChildIcon } from '../../../components/cards/ChildIcon';
import { Row } from '../../../components/layout/Stack';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AppText, TextScaleLimit } from '../../../components/text/AppText';
import { ChildName } from '../../../components/text/ChildName';
import { Icon } from '../../../components/text/Icon';
import { useTodayTally } from '../../../hooks/data';
import { radii, sizes, space, tintOf } from '../../../theme';

interface Props {
  child: ChildIdentity;
}

const ProfileLink = memo(function ProfileLink({ child }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppPressable
      aria-label={t('board.profileOf', { name: child.name })}
      onPress={() => navigation.navigate('ChildProfile', { childId: child.id })}
      style={styles.who}
    >
      <ChildIcon child={child} size={36} />
      <ChildName name={child.name} numberOfLines={1} />
      <Icon name="chevron-forward" size={18} tone="muted" />
    </AppPressable>
  );
});

/** The top of a child's card. It is one line whatever the figures, so a tick moves nothing. */
export function ChildBand({ child }: Props): ReactElement {
  const { t } = useTranslation();
  const tally = useTodayTally(child.id);
  const hasTasks = tally.scheduled > 0;
  return (
    <View style={[styles.band, { backgroundColor: tintOf(child.color, 0.2) }]}>
      <TextScaleLimit value={1.3}>
        <Row gap="sm" style={styles.line}>
          <ProfileLink child={child} />
          {isAllDone(tally) && <Icon name="checkmark-circle" size={18} tone="growth" />}
          {hasTasks && <AppText variant="strong">{`${tally.done}/${tally.scheduled}`}</AppText>}
          <BalanceButton child={child} />
        </Row>
      </TextScaleLimit>
      {hasTasks && (
        <LinearProgress
          value={tally.done}
          total={tally.scheduled}
          color={child.color}
          height={4}
          label={t('board.progress', { ...tally })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    marginHorizontal: -space.md,
    borderTopLeftRadius: radii.card - sizes.line,
    borderTopRightRadius: radii.card - sizes.line,
  },
  line: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: 2 },
  who: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
