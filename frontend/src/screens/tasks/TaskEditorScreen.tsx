import { AREAS, firstDayAmong, formatDay, SLOTS, type Task } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { restoreUnknownValues } from '../../api/decode';
import { removeTask, saveTasks } from '../../api/tasks';
import { childChoiceOf } from '../../components/buttons/ChildChips';
import { DeleteButton } from '../../components/buttons/DeleteButton';
import { Panel } from '../../components/cards/Panel';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { MultiSelectField } from '../../components/fields/MultiSelectField';
import { PictureField } from '../../components/fields/PictureField';
import { SelectField } from '../../components/fields/SelectField';
import { ToggleField } from '../../components/fields/ToggleRow';
import { EditorPage, whatIsGone, type Gone } from '../../components/layout/EditorPage';
import { Page } from '../../components/layout/Page';
import type { RouteProps } from '../../config/routes';
import { TASK_TEMPLATES, type TaskTemplate } from '../../content/library';
import { TASK_PICTURES } from '../../content/pictures';
import { useCurrentSlot, useRoster, useTask, useToday } from '../../hooks/data';
import { useDraftIds } from '../../hooks/useDraftIds';
import { useEditor } from '../../hooks/useEditor';
import { useLastKnown } from '../../hooks/useLastKnown';
import { useStoredValues } from '../../hooks/useStoredValues';
import { useSuggestedPicture } from '../../hooks/useSuggestedPicture';
import { confirmOneOffDay } from '../../services/likelySlips';
import { useSearchedTitleStore } from '../../store/searchedTitleStore';
import { showToast } from '../../store/toastStore';
import { PointsField } from './components/PointsField';
import { ReminderFields } from './components/ReminderFields';
import { TitleField } from './components/TitleField';
import { WeekdaysField } from './components/WeekdaysField';
import { confirmSecondTask, useExistingTasks } from './existingTasks';
import { draftsOf, editOf, valuesOfNewTask, valuesOfTask, type TaskValues } from './taskForm';

export function TaskEditorScreen({ route }: RouteProps<'TaskEditor'>): ReactElement {
  const { t } = useTranslation();
  const { taskId, childId, templateId, from } = route.params ?? {};
  const title = useSearchedTitleStore((searched) => (from === 'search' ? searched.title : ''));
  const children = useRoster();
  const presentSlot = useCurrentSlot();
  const today = useToday();
  const task = useTask(taskId);
  const known = useLastKnown(task);
  const firstChild = useLastKnown(children[0]);

  if (known) {
    const child = children.find(({ id }) => id === known.childId);
    return (
      <TaskForm
        task={task}
        values={valuesOfTask(known, today)}
        gone={whatIsGone(child, taskId, task)}
      />
    );
  }
  if (taskId) return <NotFoundPage />;
  if (!firstChild) {
    return (
      <Page title={t('taskEditor.newTitle')}>
        <NoChildrenYet />
      </Page>
    );
  }
  const childIds = children
    .map(({ id }) => id)
    .filter((id) => id === childId || children.length === 1);
  const template = TASK_TEMPLATES.find(({ id }) => id === templateId);
  const values = valuesOfNewTask(childIds, { today, presentSlot }, { template, title });
  return <TaskForm template={template} values={values} />;
}

interface FormProps {
  task?: Task;
  template?: TaskTemplate;
  values: TaskValues;
  gone?: Gone;
}

function TaskForm({ task, template, values, gone }: FormProps): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const today = useToday();
  const draftIdFor = useDraftIds();
  const idFor = (childId: string): string => task?.id ?? draftIdFor(childId);
  const findExisting = useExistingTasks({ task, template, idFor });
  const [initial] = useState(values);

  async function save(typed: TaskValues): Promise<void> {
    await saveTasks(
      draftsOf(typed).map((draft) => ({
        ...restoreUnknownValues(task ? editOf(draft, values) : draft, task),
        id: idFor(draft.childId),
      })),
    );
    const firstDay = typed.isOnce ? typed.onceFrom : firstDayAmong(typed.weekdays, today);
    const startsLater = !task && typed.active && firstDay > today;
    showToast(
      t(startsLater ? 'taskEditor.savedFrom' : 'taskEditor.saved', {
        day: formatDay(firstDay, 'recent'),
      }),
    );
  }

  const confirmSave = async (typed: TaskValues): Promise<boolean> =>
    (await confirmSecondTask(findExisting(typed))) &&
    (!typed.isOnce || confirmOneOffDay(typed.onceFrom, task?.onceFrom));

  const form = useEditor(initial, save, confirmSave);
  useStoredValues(form, task && values);
  useSuggestedPicture(form, { follows: !task && !template, plain: '' });
  const { control, leave } = form;
  const pausedUntil = task?.active && !values.active && task.pausedUntil;

  return (
    <EditorPage
      title={t(task ? 'taskEditor.editTitle' : 'taskEditor.newTitle')}
      subtitle={children.find(({ id }) => id === task?.childId)?.name}
      editor={form}
      gone={gone}
    >
      {!task && (
        <MultiSelectField
          control={control}
          name="childIds"
          label={t('taskEditor.who')}
          choices={children.map(childChoiceOf)}
        />
      )}
      <TitleField control={control} findExisting={findExisting} />
      <PointsField form={form} task={task} />
      <SelectField
        control={control}
        name="slot"
        label={t('taskEditor.slot')}
        choices={SLOTS.map((value) => ({ value, label: t(`slot.${value}`) }))}
      />
      <WeekdaysField form={form} storedDay={task?.onceFrom} />
      <SelectField
        control={control}
        name="area"
        label={t('taskEditor.area')}
        choices={AREAS.map((value) => ({ value, label: t(`area.${value}`) }))}
      />
      <PictureField control={control} pictures={TASK_PICTURES} initial={initial.icon} />
      <Panel>
        <ReminderFields form={form} />
        <ToggleField
          control={control}
          name="active"
          label={t('taskEditor.active')}
          hint={
            pausedUntil
              ? t('taskEditor.pausedHint', { day: formatDay(pausedUntil, 'brief') })
              : t('taskEditor.activeHint')
          }
        />
      </Panel>
      {task && (
        <DeleteButton
          label={t('taskEditor.delete')}
          question={t('taskEditor.deleteQuestion')}
          consequence={t('taskEditor.deleteConsequence')}
          onDelete={() => removeTask(task.id).then(() => leave())}
        />
      )}
    </EditorPage>
  );
}
