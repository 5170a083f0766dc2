import type { ChildIdentity } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChild } from '../../hooks/data';
import { StarPill } from '../cards/StarPill';
import { AppPressable } from './AppPressable';

/** A child's balance, which opens its explanation. */
export function BalanceButton({ child }: { child: ChildIdentity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const points = useChild(child.id)?.pointsBalance ?? 0;
  return (
    <AppPressable
      aria-label={t('board.pointsOf', { name: child.name, points })}
      onPress={() => navigation.navigate('Points', { childId: child.id })}
    >
      <StarPill variant="balance" points={points} />
    </AppPressable>
  );
}
