import { goalStatusOf, formatDay, type Goal, type GoalStep } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { saveGoalStep } from '../../../api/goals';
import { IconButton } from '../../../components/buttons/IconButton';
import { PillButton } from '../../../components/buttons/PillButton';
import { ListRow } from '../../../components/cards/ListRow';
import { Panel } from '../../../components/cards/Panel';
import { Callout } from '../../../components/feedback/Callout';
import { CheckboxRow } from '../../../components/fields/CheckboxRow';
import { Column, Row } from '../../../components/layout/Stack';
import { LinearProgress } from '../../../components/progress/LinearProgress';
import { AppText } from '../../../components/text/AppText';
import { useGoalSteps, useToday } from '../../../hooks/data';
import { useAction } from '../../../hooks/useAction';

export function GoalPanel({ goal, color }: { goal: Goal; color: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = useGoalSteps(goal.id);
  // Worked out here, since a phone that is offline over midnight has yesterday's status.
  const status = goalStatusOf(goal.endDate, steps, useToday());
  const done = steps.filter((step) => step.done).length;
  const edit = (): void =>
    navigation.navigate('GoalEditor', { childId: goal.childId, goalId: goal.id });
  const editLink = { size: 'compact', about: goal.title, onPress: edit } as const;

  return (
    <Panel role="group" aria-label={goal.title} gap="sm">
      <ListRow
        title={goal.title}
        detail={t('goals.until', {
          period: t(`goals.periods.${goal.period}`),
          day: formatDay(goal.endDate, 'numeric'),
        })}
        trailing={
          <IconButton
            icon="create-outline"
            label={`${t('common.edit')}: ${goal.title}`}
            onPress={edit}
          />
        }
      />
      {steps.length === 0 ? (
        <PillButton {...editLink} variant="soft" icon="add" label={t('goals.addStep')} />
      ) : (
        <Column gap="xs">
          <Row gap="sm">
            <Column grow>
              <LinearProgress
                value={done}
                total={steps.length}
                color={color}
                label={t('goals.progress', { done, total: steps.length })}
              />
            </Column>
            <AppText variant="strong">{`${done}/${steps.length}`}</AppText>
          </Row>
          {steps.map((step) => (
            <StepTick key={step.id} step={step} />
          ))}
        </Column>
      )}
      {status === 'achieved' && <Callout tone="praise" text={t('goals.achieved')} />}
      {status === 'expired' && (
        <Callout icon="calendar" text={t(done > 0 ? 'goals.expired' : 'goals.waiting', { done })}>
          <PillButton {...editLink} variant="plain" label={t('goals.newDate')} />
        </Callout>
      )}
    </Panel>
  );
}

/** The tick shows at once, and goes back with a toast where the server cannot be reached. */
function StepTick({ step: { id, ...step } }: { step: GoalStep }): ReactElement {
  const [wanted, setWanted] = useState(step.done);
  const tick = useAction(
    (done: boolean) => {
      setWanted(done);
      return saveGoalStep(id, { ...step, done, edited: ['done'] });
    },
    { asToast: true },
  );
  return (
    <CheckboxRow label={step.title} value={tick.isBusy ? wanted : step.done} onChange={tick.run} />
  );
}
