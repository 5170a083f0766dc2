import { startOfToday } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { BonusPicture } from '../../../components/cards/BonusPicture';
import { ListRow } from '../../../components/cards/ListRow';
import { useBonuses, useToday, useUtcOffset } from '../../../hooks/data';
import { takeBackBonus } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';

/** They show for as long as they can be taken back, and so that the other parent gives none twice. */
export function TodayBonuses({ childId }: { childId: string }): ReactElement[] {
  const { t } = useTranslation();
  const midnight = startOfToday({ today: useToday(), utcOffsetMinutes: useUtcOffset() });
  return useBonuses(childId)
    .filter(({ at }) => at >= midnight)
    .map((bonus) => {
      const title = bonus.reason || t('bonus.name');
      return (
        <ListRow
          key={bonus.id}
          leading={<BonusPicture />}
          title={title}
          detail={t('childMode.news.earned', { points: bonus.points })}
          trailing={
            <IconButton
              icon="arrow-undo"
              label={t('bonus.takeBack', { title, points: bonus.points })}
              onPress={() =>
                takeBackBonus(bonus) &&
                showToast(t('bonus.takenBack', { title, points: bonus.points }))
              }
            />
          }
        />
      );
    });
}
