import { fieldRules, type RewardDraft } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { asEdit } from '../../api/edit';
import { saveReward } from '../../api/rewards';
import { childChoiceOf } from '../../components/buttons/ChildChips';
import { Panel } from '../../components/cards/Panel';
import { PLAIN_REWARD_PICTURE, RewardPicture } from '../../components/cards/RewardPicture';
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
import { useSuggestedPicture } from '../../hooks/useSuggestedPicture';
import { sizes } from '../../theme';
import { CostField } from './components/CostField';
import { confirmRewardTitle, draftOfReward, valuesOfReward } from './rewardForm';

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

interface FormProps {
  rewardId?: string;
  draft: RewardDraft;
}

function RewardForm({ rewardId, draft }: FormProps): ReactElement {
  const { t } = useTranslation();
  const draftId = useDraftIds();
  const id = rewardId ?? draftId();
  const children = useRoster();
  const everyone = children.map((child) => child.id);
  const values = valuesOfReward(draft, everyone);
  const stored = rewardId ? draftOfReward(values, everyone) : undefined;
  const form = useEditor(
    values,
    (typed) => saveReward(id, asEdit(draftOfReward(typed, everyone), stored)),
    ({ title }) => confirmRewardTitle(id, title),
  );
  useStoredValues(form, values);
  useSuggestedPicture(form, { follows: draft.title === '', plain: PLAIN_REWARD_PICTURE });
  // The choice stays when a sibling is deleted, since the child who is left may not be in it.
  const [hadSiblings] = useState(children.length > 1);
  const asksWho =
    children.length > 1 || (children.length === 1 && (hadSiblings || values.childIds.length === 0));
  const { control } = form;
  const icon = useWatch({ control, name: 'icon' });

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
        trailing={<RewardPicture reward={{ icon }} size={sizes.touch} />}
      />
      {asksWho && (
        <MultiSelectField
          control={control}
          name="childIds"
          label={t('taskEditor.who')}
          choices={children.map(childChoiceOf)}
        />
      )}
      <CostField control={control} isStored={rewardId !== undefined} />
      <PictureField control={control} pictures={REWARD_PICTURES} initial={draft.icon} />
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
