import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useChild, useHasSynced, useToday } from '../../hooks/data';
import { useChildModeStore } from '../../store/childModeStore';
import { ChildHome } from './components/ChildHome';
import { ParentDoor } from './components/ParentDoor';
import { AskFamilyPage } from './moments/AskFamilyPage';

/** Whatever becomes of the child's page, the only way on is the parent's door. */
export function ChildModeScreen(): ReactElement {
  const child = useChild(useChildModeStore(({ childId }) => childId));
  const hasSynced = useHasSynced();
  const today = useToday();
  const [isAtDoor, setAtDoor] = useState(false);
  const openDoor = (): void => setAtDoor(true);

  if (isAtDoor) return <ParentDoor onClose={() => setAtDoor(false)} />;
  if (!child) return <AskFamilyPage cause={hasSynced ? 'gone' : 'loading'} onDoor={openDoor} />;
  return (
    <ErrorBoundary fallback={<AskFamilyPage cause="crash" onDoor={openDoor} />}>
      <ChildHome key={child.id + today} child={child} today={today} onDoor={openDoor} />
    </ErrorBoundary>
  );
}
