import { startOfToday, type Bonus } from '@aile-panosu/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { BonusPicture } from '../../../components/cards/BonusPicture';
import { ListRow } from '../../../components/cards/ListRow';
import { LabeledGroup } from '../../../components/layout/LabeledGroup';
import { useBonuses, useToday, useUtcOffset } from '../../../hooks/data';
import { takeBackBonus } from '../../../services/marks';
import { showToast } from '../../../store/toastStore';

/** They show for as long as they can be taken back, and so that the other parent gives none twice. */
export const TodayBonuses = memo(function TodayBonuses({
  childId,
}: {
  childId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const midnight = startOfToday({ today: useToday(), utcOffsetMinutes: useUtcOffset() });
  const bonuses = useBonuses(childId).filter(({ at }) => at >= midnight);
  if (bonuses.length === 0) return null;

  function rowOf(bonus: Bonus): ReactElement {
    const about = { title: bonus.reason || t('bonus.name'), points: bonus.points };
    return (
      <ListRow
        key={bonus.id}
        leading={<BonusPicture />}
        title={about.title}
        detail={t('childMode.news.earned', about)}
        trailing={
          <IconButton
            icon="arrow-undo"
            label={t('bonus.takeBack', about)}
            onPress={() => takeBackBonus(bonus) && showToast(t('bonus.takenBack', about))}
          />
        }
      />
    );
  }

  return (
    <LabeledGroup icon="star" label={t('bonus.today')}>
      {bonuses.map(rowOf)}
    </LabeledGroup>
  );
});
