import { fieldRules, parseWholeNumber, type RewardDraft } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { asEdit } from '../../api/edit';
import { saveReward } from '../../api/rewards';
import { childChoiceOf } from '../../components/buttons/ChildChips';
import { Panel } from '../../components/cards/Panel';
import { PLAIN_REWARD_PICTURE } from '../../components/cards/RewardPicture';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { MultiSelectField } from '../../components/fields/MultiSelectField';
import { PictureField } from '../../components/fields/PictureField';
import { TextField } from '../../components/fields/TextField';
import { ToggleField } from '../../components/fields/ToggleRow';
import { EditorPage } from '../../components/layout/EditorPage';
import type { RouteProps } from '../../config/routes';
import { REWARD_PICTURES } from '../../content/pictures';
import { SUGGESTED_REWARDS } from '../../content/suggestedRewards';
import { useRewards, useRoster } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useStoredValues } from '../../hooks/useStoredValues';

const BLANK_IDEA = { titleTr: '', cost: 50, icon: PLAIN_REWARD_PICTURE };

export function RewardEditorScreen({ route }: RouteProps<'RewardEditor'>): ReactElement {
  const { rewardId, suggestionId } = route.params ?? {};
  const reward = useRewards().find(({ id }) => id === rewardId);
  if (rewardId)
    return reward ? <RewardForm rewardId={rewardId} draft={reward} /> : <NotFoundPage />;
  const { titleTr, cost, icon } =
    SUGGESTED_REWARDS.find(({ id }) => id === suggestionId) ?? BLANK_IDEA;
  return <RewardForm draft={{ title: titleTr, cost, icon, archived: false }} />;
}

function RewardForm({ rewardId, draft }: { rewardId?: string; draft: RewardDraft }): ReactElement {
  const { t } = useTranslation();
  const draftId = useDraftIds();
  const children = useRoster();
  const everyone = children.map(({ id }) => id);
  const { title, cost, icon, archived } = draft;
  const childIds = everyone.filter((id) => draft.childIds?.includes(id) ?? true);
  const values = { title, cost: String(cost), icon, archived, childIds };
  const draftOf = (typed: typeof values): RewardDraft => {
    const chosen = everyone.filter((id) => typed.childIds.includes(id));
    // With nobody left out, a child who is added later is offered it too.
    const forAll = chosen.length === everyone.length;
    return { ...typed, cost: parseWholeNumber(typed.cost), childIds: forAll ? null : chosen };
  };
  const form = useEditor(values, (typed) =>
    saveReward(
      rewardId ?? draftId(),
      asEdit(draftOf(typed), rewardId ? draftOf(values) : undefined),
    ),
  );
  useStoredValues(form, values);
  const { control } = form;

  return (
    <EditorPage
      title={t(rewardId ? 'rewardEditor.editTitle' : 'rewardEditor.newTitle')}
      editor={form}
    >
      <TextField
        control={control}
        name="title"
        label={t('rewardEditor.title')}
        placeholder={t('rewardEditor.titleExample')}
        rule={fieldRules.title}
      />
      <TextField
        control={control}
        name="cost"
        label={t('rewardEditor.cost')}
        hint={rewardId && t('rewardEditor.costHint')}
        rule={(typed) => fieldRules.cost(parseWholeNumber(typed))}
        inputMode="numeric"
        selectTextOnFocus
      />
      {(children.length > 1 || childIds.length < children.length) && (
        <MultiSelectField
          control={control}
          name="childIds"
          label={t('taskEditor.who')}
          choices={children.map(childChoiceOf)}
        />
      )}
      <PictureField control={control} name="icon" pictures={REWARD_PICTURES} initial={icon} />
      {rewardId !== undefined && (
        <Panel>
          <ToggleField
            control={control}
            name="archived"
            label={t('rewardEditor.archived')}
            hint={t('rewardEditor.archivedHint')}
          />
        </Panel>
      )}
    </EditorPage>
  );
}
