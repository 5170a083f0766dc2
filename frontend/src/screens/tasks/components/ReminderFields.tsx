import { fieldRules } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { ReminderToggle } from '../../../components/fields/ReminderToggle';
import { USUAL_REMINDER_TIMES, type TaskValues } from '../taskForm';

export function ReminderFields({ form }: { form: UseFormReturn<TaskValues> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const reminds = useWatch({ control, name: 'reminds' });

  function suggestTime(): void {
    const { reminderTime, slot } = form.getValues();
    form.setValue('reminderTime', reminderTime || USUAL_REMINDER_TIMES[slot]);
  }

  return (
    <>
      <ReminderToggle
        control={control}
        name="reminds"
        hint={t('taskEditor.remindHint')}
        onTurnOn={suggestTime}
      />
      {reminds && (
        <DateTimeField
          control={control}
          name="reminderTime"
          mode="time"
          label={t('taskEditor.reminderTime')}
          rule={fieldRules.time}
        />
      )}
    </>
  );
}
