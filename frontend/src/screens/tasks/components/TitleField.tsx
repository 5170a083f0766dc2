import { fieldRules, isPausedOn } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/feedback/Callout';
import { TextField } from '../../../components/fields/TextField';
import { TaskPicture } from '../../../components/tasks/TaskPicture';
import { useToday } from '../../../hooks/data';
import { formatWeekdays } from '../../../locales/formatWeekdays';
import type { ExistingTask, FindExisting } from '../existingTasks';
import type { TaskValues } from '../taskForm';

interface Props {
  control: Control<TaskValues>;
  findExisting: FindExisting;
}

/** With the picture that the child will see, and a word on each child who has the task already. */
export function TitleField({ control, findExisting }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [title, childIds, icon, area, slot] = useWatch({
    control,
    name: ['title', 'childIds', 'icon', 'area', 'slot'],
  });

  function noteOn({ name, task }: ExistingTask): string {
    const days = task.onceFrom ? t('repeat.once') : formatWeekdays(task.weekdays);
    const when = isPausedOn(task, today)
      ? t('taskEditor.existingPaused')
      : `${t(`slot.${task.slot}`)} · ${days}`;
    return t('taskEditor.existing', { name, title: task.title, when });
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('taskEditor.title')}
        placeholder={t('taskEditor.titleExample')}
        rule={fieldRules.title}
        trailing={<TaskPicture task={{ icon, area }} />}
      />
      <Callout text={findExisting({ title, childIds, slot }).map(noteOn).join('\n') || null} />
    </>
  );
}
