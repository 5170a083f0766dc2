import type { Day } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { DueReminders } from '../../components/feedback/DueReminders';
import { NoticeLayer } from '../../components/feedback/NoticeLayer';
import { useChild, useHasSynced, useRoster, useToday } from '../../hooks/data';
import { ALL_CHILDREN, useChildModeStore } from '../../store/childModeStore';
import { ChildHome } from './components/ChildHome';
import { ParentGate } from './components/ParentGate';
import { SiblingsPage } from './components/SiblingsPage';
import { AskFamilyPage } from './messages/AskFamilyPage';

/** Whatever becomes of the child's page, the only way out is the parent gate. */
export function ChildModeScreen(): ReactElement {
  const holderId = useChildModeStore(({ childId }) => childId);
  const today = useToday();
  const hasSynced = useHasSynced();
  const isShared = useRoster().length > 0 && holderId === ALL_CHILDREN;
  // Never stored, so that a new day or a restart shows no sibling's figures.
  const [turn, setTurn] = useState<{ childId: string; day: Day } | null>(null);
  const turnId = turn?.day === today ? turn.childId : null;
  const child = useChild(isShared ? turnId : holderId);
  const [isAtGate, setAtGate] = useState(false);
  const openGate = (): void => setAtGate(true);

  function page(): ReactElement {
    if (child)
      return (
        <ChildHome
          key={child.id + today}
          child={child}
          today={today}
          onOpenGate={openGate}
          onPassOn={isShared ? () => setTurn(null) : undefined}
        />
      );
    if (!isShared)
      return <AskFamilyPage cause={hasSynced ? 'gone' : 'loading'} onOpenGate={openGate} />;
    return (
      <SiblingsPage onPick={(childId) => setTurn({ childId, day: today })} onOpenGate={openGate} />
    );
  }

  if (isAtGate) return <ParentGate onClose={() => setAtGate(false)} />;
  return (
    <ErrorBoundary fallback={<AskFamilyPage cause="crash" onOpenGate={openGate} />}>
      {page()}
      <NoticeLayer>
        <DueReminders childId={child?.id ?? holderId} />
      </NoticeLayer>
    </ErrorBoundary>
  );
}
