import { runningGoalsFirst, type Child } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/layout/PagedList';
import { useGoals, useToday } from '../../../hooks/data';
import { GoalPanel } from './GoalPanel';

export function GoalList({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goals = runningGoalsFirst(useGoals(child.id), useToday());
  return (
    <>
      {goals.length === 0 && (
        <EmptyState emoji="🎯" title={t('goals.empty')} body={t('goals.emptyBody')} />
      )}
      <PillButton
        size="compact"
        icon="add"
        label={t('goals.add')}
        onPress={() => navigation.navigate('GoalEditor', { childId: child.id })}
      />
      <PagedList
        items={goals}
        renderItem={(goal) => <GoalPanel key={goal.id} goal={goal} color={child.color} />}
      />
    </>
  );
}
