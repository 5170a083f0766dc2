import { formatDay, isPausedOn, type Task } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChildChips } from '../../components/buttons/ChildChips';
import { PillButton } from '../../components/buttons/PillButton';
import { ListRow } from '../../components/cards/ListRow';
import { Panel } from '../../components/cards/Panel';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { LabeledGroup } from '../../components/layout/LabeledGroup';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { SlotGroups } from '../../components/tasks/SlotGroups';
import { TaskPicture } from '../../components/tasks/TaskPicture';
import type { RouteProps } from '../../config/routes';
import { useTasks, useToday } from '../../hooks/data';
import { useAction } from '../../hooks/useAction';
import { useChosenChild } from '../../hooks/useChosenChild';
import { formatWeekdays } from '../../locales/formatWeekdays';
import { pauseTasks } from '../../services/taskPauses';
import { showToast } from '../../store/toastStore';
import { SLOT_ICONS } from '../../theme';

export function TaskListScreen({ route }: RouteProps<'TaskList'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [child, chooseChild] = useChosenChild(route.params?.childId);
  const today = useToday();
  const tasks = useTasks(child?.id).filter(({ onceDone }) => !onceDone);
  const active = tasks.filter((task) => !isPausedOn(task, today));
  const inactive = tasks.filter((task) => isPausedOn(task, today));
  const pausedForNow = inactive.filter((task) => task.active);
  const resume = useAction(
    async () => {
      await pauseTasks(pausedForNow, null);
      showToast(t('pause.ended', { name: child?.name }));
    },
    { asToast: true },
  );
  if (!child) return <NotFoundPage />;

  function daysOf(task: Task): string {
    const { onceFrom, pausedUntil, weekdays } = task;
    if (onceFrom) return t('taskList.once', { day: formatDay(onceFrom, 'brief') });
    if (!pausedUntil || !pausedForNow.includes(task)) return formatWeekdays(weekdays);
    return t('taskList.pausedUntil', { day: formatDay(pausedUntil, 'brief') });
  }

  const rowOf = (task: Task): ReactElement => (
    <ListRow
      key={task.id}
      leading={<TaskPicture task={task} />}
      title={task.title}
      detail={[t('common.points', { points: task.points }), daysOf(task), task.reminderTime]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );

  return (
    <Page
      title={t('taskList.title')}
      subtitle={child.name}
      actions={
        active.some(({ onceFrom }) => !onceFrom) && (
          <PillButton
            size="compact"
            variant="soft"
            icon="pause"
            label={t('pause.open')}
            onPress={() => navigation.navigate('TaskPause')}
          />
        )
      }
      controls={<ChildChips childId={child.id} onChange={chooseChild} />}
      footer={
        <PillButton
          icon="add"
          label={t('board.addTask')}
          onPress={() => navigation.navigate('TaskEditor', { childId: child.id })}
        />
      }
    >
      {tasks.length === 0 && (
        <EmptyState emoji="🌱" title={t('taskList.empty')} body={t('taskList.emptyBody')} />
      )}
      {active.length > 0 && (
        <Panel>
          <SlotGroups
            items={active}
            slotOf={({ slot }) => slot}
            renderGroup={(slot, inSlot) => (
              <LabeledGroup icon={SLOT_ICONS[slot]} label={t(`slot.${slot}`)}>
                {inSlot.map(rowOf)}
              </LabeledGroup>
            )}
          />
        </Panel>
      )}
      {inactive.length > 0 && (
        <Section
          title={t('taskList.inactive')}
          action={
            pausedForNow.length > 0 && (
              <ActionButton size="compact" variant="soft" label={t('pause.end')} action={resume} />
            )
          }
        >
          <Panel>{inactive.map(rowOf)}</Panel>
        </Section>
      )}
    </Page>
  );
}
