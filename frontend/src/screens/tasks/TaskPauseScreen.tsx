import { comingDayRule, formatDay, SCHOOL_WEEK, shiftDay, type Task } from '@aile-panosu/core';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Panel } from '../../components/cards/Panel';
import { CheckboxRow } from '../../components/fields/CheckboxRow';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { FormField } from '../../components/fields/FormField';
import { atLeastOne } from '../../components/fields/MultiSelectField';
import { useField } from '../../components/fields/useField';
import { EditorPage } from '../../components/layout/EditorPage';
import { Row } from '../../components/layout/Stack';
import { AppText } from '../../components/text/AppText';
import { useRoster, useTasks, useToday } from '../../hooks/data';
import { useEditor } from '../../hooks/useEditor';
import { confirmBreak } from '../../services/likelySlips';
import { useOfferedChoices } from '../../hooks/useOfferedChoices';
import { pauseTasks } from '../../services/taskPauses';
import { showToast } from '../../store/toastStore';

interface PauseValues {
  until: string;
  taskIds: string[];
}

const isOfSchoolWeek = ({ weekdays }: Task): boolean =>
  weekdays.every((day) => SCHOOL_WEEK.includes(day));

/** Every child's tasks are on one page, since a holiday is the whole family's. */
export function TaskPauseScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tasks = useTasks().filter(({ active, onceFrom }) => active && onceFrom === null);
  const initial: PauseValues = { until: shiftDay(today, 6), taskIds: [] };
  const form = useEditor(
    initial,
    async ({ until, taskIds }) => {
      const chosen = tasks.filter(({ id }) => taskIds.includes(id));
      await pauseTasks(chosen, until);
      showToast(
        t('pause.saved', { n: chosen.length, day: formatDay(shiftDay(until, 1), 'brief') }),
      );
    },
    ({ until }) => confirmBreak({ from: today, to: until }),
  );

  return (
    <EditorPage title={t('pause.title')} editor={form}>
      <DateTimeField
        control={form.control}
        name="until"
        mode="date"
        label={t('pause.until')}
        hint={t('pause.hint')}
        rule={comingDayRule(today)}
      />
      <TaskChoices control={form.control} tasks={tasks} />
    </EditorPage>
  );
}

function TaskChoices({
  control,
  tasks,
}: {
  control: Control<PauseValues>;
  tasks: Task[];
}): ReactElement {
  const { t } = useTranslation();
  const children = useRoster();
  const {
    value: chosen,
    onChange,
    frame,
  } = useField<PauseValues, string[]>({
    control,
    name: 'taskIds',
    label: t('pause.which'),
    rule: atLeastOne,
  });
  const offered = tasks.map(({ id }) => id);
  useOfferedChoices(chosen, offered, onChange);
  const shortcut = (label: string, picked: Task[]): ReactElement | false =>
    picked.length > 0 && (
      <PillButton
        variant="soft"
        size="compact"
        label={label}
        onPress={() => onChange(picked.map(({ id }) => id))}
      />
    );

  return (
    <FormField {...frame}>
      <Row gap="sm" wrap>
        {shortcut(t('pause.schoolTasks'), tasks.filter(isOfSchoolWeek))}
        {shortcut(t('common.all'), tasks)}
      </Row>
      <AppText role="status" variant="small" tone="muted">
        {t('pause.chosen', { n: chosen.length })}
      </AppText>
      {children.map(({ id: childId, name }) => {
        const own = tasks.filter((task) => task.childId === childId);
        if (own.length === 0) return null;
        return (
          <Panel key={childId} role="group" aria-label={name} gap="none">
            <AppText variant="strong">{name}</AppText>
            {own.map(({ id, title }) => (
              <CheckboxRow
                key={id}
                label={title}
                value={chosen.includes(id)}
                onChange={(isChosen) =>
                  onChange(isChosen ? [...chosen, id] : chosen.filter((other) => other !== id))
                }
              />
            ))}
          </Panel>
        );
      })}
    </FormField>
  );
}
