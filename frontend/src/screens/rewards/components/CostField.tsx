import { daysToEarn, fieldRules, parseWholeNumber } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/fields/TextField';
import { useRoster, useTasks } from '../../../hooks/data';
import type { RewardValues } from '../rewardForm';

interface Props {
  control: Control<RewardValues>;
  isStored: boolean;
}

const checkCost = (typed: string): ReturnType<typeof fieldRules.cost> =>
  fieldRules.cost(parseWholeNumber(typed));

/** Says about how many days of each chosen child's tasks the price is. */
export function CostField({ control, isStored }: Props): ReactElement {
  const { t } = useTranslation();
  const tasks = useTasks();
  const [typed, childIds] = useWatch({ control, name: ['cost', 'childIds'] });
  const cost = checkCost(typed);
  const estimates = useRoster()
    .filter(({ id }) => childIds.includes(id))
    .flatMap(({ id, name }) => {
      const own = tasks.filter(({ childId }) => childId === id);
      const n = 'value' in cost && daysToEarn(cost.value, own);
      return n ? t('rewardEditor.daysFor', { name, n }) : [];
    });
  const hints = [
    estimates.length > 0 && t('rewardEditor.days', { list: estimates.join(', ') }),
    isStored && t('rewardEditor.costHint'),
  ];
  return (
    <TextField
      control={control}
      name="cost"
      label={t('rewardEditor.cost')}
      hint={hints.filter(Boolean).join('\n') || undefined}
      rule={checkCost}
      inputMode="numeric"
      selectTextOnFocus
    />
  );
}
