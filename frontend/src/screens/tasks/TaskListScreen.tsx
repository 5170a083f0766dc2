import type { Task } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildChips } from '../../components/buttons/ChildChips';
import { PillButton } from '../../components/buttons/PillButton';
import { ListRow } from '../../components/cards/ListRow';
import { Panel } from '../../components/cards/Panel';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { SlotGroups } from '../../components/tasks/SlotGroups';
import { TaskPicture } from '../../components/tasks/TaskPicture';
import type { RouteProps } from '../../config/routes';
import { useTasks } from '../../hooks/data';
import { useChosenChild } from '../../hooks/useChosenChild';
import { formatWeekdays } from '../../locales/formatWeekdays';

export function TaskListScreen({ route }: RouteProps<'TaskList'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [child, chooseChild] = useChosenChild(route.params?.childId);
  const tasks = useTasks(child?.id);
  if (!child) return <NotFoundPage />;
  const active = tasks.filter((task) => task.active);
  const inactive = tasks.filter((task) => !task.active);

  const rowOf = (task: Task): ReactElement => (
    <ListRow
      key={task.id}
      leading={<TaskPicture task={task} />}
      title={task.title}
      detail={[
        t('common.points', { points: task.points }),
        formatWeekdays(task.weekdays),
        task.reminderTime,
      ]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('TaskEditor', { taskId: task.id })}
    />
  );

  return (
    <Page
      title={t('taskList.title')}
      subtitle={child.name}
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
          <SlotGroups items={active} slotOf={({ slot }) => slot} renderItem={rowOf} />
        </Panel>
      )}
      {inactive.length > 0 && (
        <Section title={t('taskList.inactive')}>
          <Panel>{inactive.map(rowOf)}</Panel>
        </Section>
      )}
    </Page>
  );
}
