import { formatNumber } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radii, sizes, raisedSurface, space, themedStyles } from '../../theme';
import { Row } from '../layout/Stack';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

const LONG_FIGURE = 10_000;

interface Props {
  points: number;
  /** A balance is the large white pill; a cost or a task's points is the small yellow one. */
  variant?: 'balance' | 'cost';
}

export function StarPill({ points, variant = 'cost' }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBalance = variant === 'balance';
  const balanceLettering = points < LONG_FIGURE ? 'heading' : 'strong';
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.points', { points })}
      gap="xs"
      style={styles[variant]}
    >
      <Icon name="star" tone="starEdge" size={isBalance ? 20 : 14} />
      <AppText
        variant={isBalance ? balanceLettering : 'label'}
        maxFontSizeMultiplier={isBalance ? 1.2 : 1.5}
      >
        {formatNumber(points)}
      </AppText>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  balance: {
    ...raisedSurface(palette),
    minHeight: sizes.touch,
    paddingHorizontal: space.md,
    borderRadius: radii.round,
  },
  cost: {
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radii.round,
    backgroundColor: palette.starSoft,
  },
}));
