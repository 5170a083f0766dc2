import { fieldRules, type Child, type Goal } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreUnknownValues } from '../../api/decode';
import { asEdit } from '../../api/edit';
import { removeGoal } from '../../api/goals';
import { DeleteButton } from '../../components/buttons/DeleteButton';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { TextField } from '../../components/fields/TextField';
import { EditorPage, whatIsGone, type Gone } from '../../components/layout/EditorPage';
import type { RouteProps } from '../../config/routes';
import { useChild, useGoals, useGoalSteps, useToday } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useStoredValues } from '../../hooks/useStoredValues';
import { createGoalSaver, type TypedStep } from '../../services/goalSaving';
import { confirmGoalEnd } from '../../services/likelySlips';
import { GoalDateFields } from './components/GoalDateFields';
import { StepFields } from './components/StepFields';
import { valuesOfGoal, valuesOfNewGoal, type GoalValues } from './goalForm';

export function GoalEditorScreen({ route }: RouteProps<'GoalEditor'>): ReactElement {
  const { childId, goalId } = route.params;
  const child = useChild(childId);
  const goal = useGoals(childId).find(({ id }) => id === goalId);
  const [knownChild, knownGoal] = [useLastKnown(child), useLastKnown(goal)];
  if (!knownChild || (goalId && !knownGoal)) return <NotFoundPage />;
  return <GoalForm child={knownChild} goal={goal} gone={whatIsGone(child, goalId, goal)} />;
}

function GoalForm({ child, goal, gone }: { child: Child; goal?: Goal; gone: Gone }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const draftId = useDraftIds();
  const goalId = goal?.id ?? draftId();
  const storedSteps = useGoalSteps(goalId);
  const [initial] = useState(() =>
    goal ? valuesOfGoal(goal, storedSteps) : valuesOfNewGoal(today),
  );
  const [save] = useState(() => createGoalSaver(initial.steps));

  function saveTyped({ steps, ...typed }: GoalValues): Promise<void> {
    const edit = restoreUnknownValues(asEdit({ ...typed, childId: child.id }, goal), goal);
    // A deleted id never comes back, so a step that is to outlast its deletion gets a new one.
    function renew({ stepId, title }: TypedStep): TypedStep {
      const opened = initial.steps.find((step) => step.stepId === stepId);
      const wasDeleted = opened && !storedSteps.some(({ id }) => id === stepId);
      const isKept = gone === 'row' || title !== opened?.title;
      return { stepId: wasDeleted && isKept ? draftId(stepId) : stepId, title };
    }
    return save(goalId, edit, steps.map(renew));
  }

  const form = useEditor(initial, saveTyped, (typed) => confirmGoalEnd(typed, goal?.endDate));
  useStoredValues(form, goal && { title: goal.title, period: goal.period, endDate: goal.endDate });

  return (
    <EditorPage
      title={t(goal ? 'goals.editTitle' : 'goals.newTitle')}
      subtitle={child.name}
      editor={form}
      gone={gone}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('goals.title')}
        placeholder={t('goals.titleExample')}
        rule={fieldRules.title}
      />
      <GoalDateFields form={form} initial={initial} isNew={!goal} />
      <StepFields control={form.control} storedSteps={storedSteps} />
      {goal && (
        <DeleteButton
          label={t('goals.delete')}
          question={t('goals.deleteQuestion')}
          consequence={t('goals.deleteConsequence')}
          onDelete={() => removeGoal(goal.id).then(() => form.leave())}
        />
      )}
    </EditorPage>
  );
}
