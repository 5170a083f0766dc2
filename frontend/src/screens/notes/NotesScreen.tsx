import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChildChips } from '../../components/buttons/ChildChips';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { Page } from '../../components/layout/Page';
import type { RouteProps } from '../../config/routes';
import { useChosenChild } from '../../hooks/useChosenChild';
import { NoteList } from './components/NoteList';

export function NotesScreen({ route }: RouteProps<'Notes'>): ReactElement {
  const { t } = useTranslation();
  const [child, chooseChild] = useChosenChild(route.params?.childId);
  return (
    <Page
      title={t('board.notes')}
      subtitle={child?.name}
      controls={child && <ChildChips childId={child.id} onChange={chooseChild} />}
    >
      {child ? <NoteList key={child.id} childId={child.id} /> : <NoChildrenYet />}
    </Page>
  );
}
