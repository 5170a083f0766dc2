import { ageOn } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BadgeShelf } from '../../components/badges/BadgeShelf';
import { BalanceButton } from '../../components/buttons/BalanceButton';
import { SegmentedControl } from '../../components/buttons/SegmentedControl';
import { NotFoundPage } from '../../components/feedback/NotFoundPage';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import type { RouteProps } from '../../config/routes';
import { useChild, useToday } from '../../hooks/data';
import { GoalList } from '../goals/components/GoalList';
import { NoteList } from '../notes/components/NoteList';
import { ChildCalendar } from './components/ChildCalendar';
import { ChildSummary } from './components/ChildSummary';

const TABS = ['calendar', 'goals', 'notes', 'badges'] as const;

export function ChildProfileScreen({ route }: RouteProps<'ChildProfile'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const child = useChild(route.params.childId);
  const syncNotice = useSyncNotice();
  const [tab, setTab] = useState<(typeof TABS)[number]>('calendar');
  if (!child) return <NotFoundPage />;

  return (
    <Page
      title={child.name}
      subtitle={t('common.age', { age: ageOn(child.birthDate, today) })}
      actions={<BalanceButton child={child} />}
      footer={tab === 'calendar' && syncNotice}
    >
      <ChildSummary child={child} />
      <SegmentedControl
        label={t('profile.sections')}
        choices={TABS.map((value) => ({ value, label: t(`profile.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'calendar' && <ChildCalendar child={child} />}
      {tab === 'goals' && <GoalList child={child} />}
      {tab === 'notes' && <NoteList childId={child.id} />}
      {tab === 'badges' && <BadgeShelf childId={child.id} audience="parent" />}
    </Page>
  );
}
