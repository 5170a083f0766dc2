import { fieldRules, LIMITS, parseWholeNumber, type Task } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { TextField } from '../../../components/fields/TextField';
import { useDayEntries, useToday } from '../../../hooks/data';
import { AS_IF_TYPED, type TaskValues } from '../taskForm';

interface Props {
  form: UseFormReturn<TaskValues>;
  task?: Task;
}

export function PointsField({ form: { control, setValue }, task }: Props): ReactElement {
  const { t } = useTranslation();
  const points = parseWholeNumber(useWatch({ control, name: 'points' }));
  const todays = useDayEntries(useToday()).find((entry) => entry.task.id === task?.id)?.instance;
  const holdsFrom = todays
    ? t('taskEditor.pointsFromTomorrow', { points: todays.points })
    : t('taskEditor.pointsFromNext');

  function step(by: number): void {
    const stepped = Math.min(LIMITS.taskPoints, Math.max(1, (points || 0) + by));
    setValue('points', String(stepped), AS_IF_TYPED);
  }

  return (
    <TextField
      control={control}
      name="points"
      label={t('taskEditor.points')}
      hint={task && !task.onceFrom && points !== (todays ?? task).points ? holdsFrom : undefined}
      rule={(typed) => fieldRules.points(parseWholeNumber(typed))}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <>
          <IconButton icon="remove" label={t('taskEditor.fewerPoints')} onPress={() => step(-1)} />
          <IconButton icon="add" label={t('taskEditor.morePoints')} onPress={() => step(1)} />
        </>
      }
    />
  );
}
