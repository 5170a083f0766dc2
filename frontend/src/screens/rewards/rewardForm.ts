import { isSameName, parseWholeNumber, type RewardDraft } from '@aile-panosu/core';
import { translate } from '../../locales/i18n';
import { askToConfirm } from '../../store/confirmationStore';
import { readFamilyView } from '../../store/viewStore';

export interface RewardValues {
  title: string;
  cost: string;
  icon: string;
  archived: boolean;
  childIds: string[];
}

export function valuesOfReward(draft: RewardDraft, everyone: string[]): RewardValues {
  const { title, cost, icon, archived } = draft;
  const childIds = everyone.filter((id) => draft.childIds?.includes(id) ?? true);
  return { title, cost: String(cost), icon, archived, childIds };
}

export function draftOfReward(typed: RewardValues, everyone: string[]): RewardDraft {
  const chosen = everyone.filter((id) => typed.childIds.includes(id));
  // With nobody left out, a child who is added later is offered it too.
  const forAll = chosen.length === everyone.length;
  return { ...typed, cost: parseWholeNumber(typed.cost), childIds: forAll ? null : chosen };
}

/** Asks before a reward takes the title of another. One that has it already is not asked again. */
export function confirmRewardTitle(id: string, title: string): Promise<boolean> | boolean {
  const namesakes = readFamilyView().rewards.filter((reward) => isSameName(reward.title, title));
  const other = namesakes.find(({ archived }) => !archived) ?? namesakes[0];
  if (!other || namesakes.some((reward) => reward.id === id)) return true;
  return askToConfirm({
    title: translate('rewardEditor.againQuestion'),
    body: translate(other.archived ? 'rewardEditor.againArchived' : 'rewardEditor.againBody', {
      title: other.title,
      points: other.cost,
    }),
    confirmLabel: translate('common.saveAnyway'),
  });
}
