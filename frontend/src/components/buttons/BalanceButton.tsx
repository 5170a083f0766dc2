import type { Child } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StarPill } from '../cards/StarPill';
import { Tappable } from './Tappable';

/** A child's balance, which opens its explanation. */
export function BalanceButton({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label={t('board.pointsOf', { name: child.name, points: child.pointsBalance })}
      onPress={() => navigation.navigate('Points', { childId: child.id })}
    >
      <StarPill variant="balance" points={child.pointsBalance} />
    </Tappable>
  );
}
