import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DueReminders } from '../../components/feedback/DueReminders';
import { NoticeLayer } from '../../components/feedback/NoticeLayer';
import { useChild, useHasSynced, useToday } from '../../hooks/data';
import { useChildModeStore } from '../../store/childModeStore';
import { ChildHome } from './components/ChildHome';
import { ParentGate } from './components/ParentGate';
import { AskFamilyPage } from './messages/AskFamilyPage';

/** Whatever becomes of the child's page, the only way on is the parent gate. */
export function ChildModeScreen(): ReactElement {
  const child = useChild(useChildModeStore(({ childId }) => childId));
  const hasSynced = useHasSynced();
  const today = useToday();
  const [isAtGate, setAtGate] = useState(false);
  const openGate = (): void => setAtGate(true);

  if (isAtGate) return <ParentGate onClose={() => setAtGate(false)} />;
  if (!child) return <AskFamilyPage cause={hasSynced ? 'gone' : 'loading'} onOpenGate={openGate} />;
  return (
    <ErrorBoundary fallback={<AskFamilyPage cause="crash" onOpenGate={openGate} />}>
      <ChildHome key={child.id + today} child={child} today={today} onOpenGate={openGate} />
      <NoticeLayer>
        <DueReminders />
      </NoticeLayer>
    </ErrorBoundary>
  );
}
