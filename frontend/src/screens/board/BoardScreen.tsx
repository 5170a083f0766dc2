import { formatDay } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { InstallHint } from '../../components/feedback/InstallHint';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import { useRoster, useToday, useUnansweredAbsence } from '../../hooks/data';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { BoardLinks } from './components/BoardLinks';
import { BoardViews } from './components/BoardViews';
import { CardGrid } from './components/CardGrid';
import { ChildDayCard } from './components/ChildDayCard';
import { ChildFilter } from './components/ChildFilter';
import { LastEvening } from './components/LastEvening';
import { NewcomerCard } from './components/NewcomerCard';
import { UnpaidTicks } from './components/UnpaidTicks';
import { WaitingClaims } from './components/WaitingClaims';
import { WelcomeBack } from './components/WelcomeBack';
import { YesterdayStrip } from './components/YesterdayStrip';
import { useBoardView, type BoardView } from './useBoardView';

const CARDS_IN_VIEW = 2;

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const hasChildren = useRoster().length > 0;

  // A new day starts with no filter, or last night's would hide the morning.
  if (hasChildren) return <FamilyBoard key={today} />;

  return (
    <Page title={t('tabs.Board')} subtitle={formatDay(today, 'recent')}>
      <NewcomerCard />
      <NoChildrenYet />
      <InstallHint />
    </Page>
  );
}

function FamilyBoard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const children = useRoster();
  const { data: absence, retry: readAbsence } = useUnansweredAbsence();
  const syncNotice = useSyncNotice();
  const { view, childId: chosenId, arrangement, choose, isLongDay } = useBoardView();
  const chosen = children.find(({ id }) => id === chosenId);
  const shown = chosen ? [chosen] : children;
  const isFirstFrame = useIsFirstFrame();
  const childId = chosen?.id ?? null;
  const slot = view === 'day' || view === 'claims' ? null : view;

  function changeView(next: BoardView): void {
    // The count of claims is every child's, and so is their list.
    choose({ view: next, childId: next === 'claims' ? null : childId });
  }

  const childMode = (
    <PillButton
      size="compact"
      icon="happy"
      label={t('board.childMode')}
      onPress={() => navigation.navigate('ChildModeEntry')}
    />
  );
  const controls = (
    <>
      {children.length > 1 && (
        <ChildFilter childId={childId} onChange={(id) => choose({ childId: id })} />
      )}
      <BoardViews
        view={view}
        childId={childId}
        hasSlots={isLongDay || slot !== null}
        onChange={changeView}
      />
    </>
  );
  return (
    <Page
      isFullWidth={children.length > 1}
      title={t('tabs.Board')}
      subtitle={formatDay(today, 'recent')}
      actions={childMode}
      controls={controls}
      footer={syncNotice}
      showing={arrangement}
    >
      {view === 'claims' ? (
        <WaitingClaims key={arrangement} childId={childId} />
      ) : (
        <>
          <NewcomerCard />
          <UnpaidTicks />
          <LastEvening childId={childId} />
          {absence && <WelcomeBack key={absence.from} absence={absence} onStale={readAbsence} />}
          <CardGrid>
            {shown.slice(0, isFirstFrame ? CARDS_IN_VIEW : undefined).map((child) => (
              <ChildDayCard
                key={child.id}
                child={child}
                slot={slot}
                folds={isLongDay}
                arrangement={arrangement}
              />
            ))}
          </CardGrid>
          {!isFirstFrame && (
            <>
              {/* The welcome-back card makes the same offer. */}
              {!absence && <YesterdayStrip />}
              <BoardLinks childId={chosen?.id} />
              <InstallHint />
            </>
          )}
        </>
      )}
    </Page>
  );
}
