import { fieldRules, type Child, type Goal } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreUnknownValues } from '../../api/decode';
import { removeGoal } from '../../api/goals';
import { DeleteButton } from '../../components/buttons/DeleteButton';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { TextField } from '../../components/fields/TextField';
import { EditorPage } from '../../components/layout/EditorPage';
import type { RouteProps } from '../../config/routes';
import { useChild, useGoals, useGoalSteps, useToday } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useStoredValues } from '../../hooks/useStoredValues';
import { goalSaverFor } from '../../services/goalSaving';
import { GoalDateFields } from './components/GoalDateFields';
import { StepFields } from './components/StepFields';
import { valuesOfGoal, valuesOfNewGoal } from './goalForm';

export function GoalEditorScreen({ route }: RouteProps<'GoalEditor'>): ReactElement {
  const { childId, goalId } = route.params;
  const child = useChild(childId);
  const goal = useGoals(childId).find(({ id }) => id === goalId);
  return !child || (goalId && !goal) ? <NotFoundPage /> : <GoalForm child={child} goal={goal} />;
}

function GoalForm({ child, goal }: { child: Child; goal?: Goal }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const draftId = useDraftIds();
  const goalId = goal?.id ?? draftId();
  const storedSteps = useGoalSteps(goalId);
  const [initial] = useState(() =>
    goal ? valuesOfGoal(goal, storedSteps) : valuesOfNewGoal(today),
  );
  const [save] = useState(() => goalSaverFor(goalId, initial.steps));
  const form = useEditor(initial, ({ steps, ...draft }) =>
    save({ ...restoreUnknownValues(draft, goal), childId: child.id }, steps),
  );
  useStoredValues(form, goal && { title: goal.title, period: goal.period, endDate: goal.endDate });

  return (
    <EditorPage
      title={t(goal ? 'goals.editTitle' : 'goals.newTitle')}
      subtitle={child.name}
      submit={form.submit}
    >
      <TextField
        control={form.control}
        name="title"
        label={t('goals.title')}
        placeholder={t('goals.titleExample')}
        rule={fieldRules.title}
      />
      <GoalDateFields form={form} initial={initial} />
      <StepFields control={form.control} storedSteps={storedSteps} />
      {goal && (
        <DeleteButton
          label={t('goals.delete')}
          question={t('goals.deleteQuestion')}
          consequence={t('goals.deleteConsequence')}
          onDelete={() => removeGoal(goal.id).then(form.leave)}
        />
      )}
    </EditorPage>
  );
}
