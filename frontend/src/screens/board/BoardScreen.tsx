import { formatDay } from '@aile-panosu/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PillButton } from '../../components/buttons/PillButton';
import { InstallHint } from '../../components/feedback/InstallHint';
import { NoChildrenYet } from '../../components/feedback/NoChildrenYet';
import { useSyncNotice } from '../../components/feedback/useSyncNotice';
import { Page } from '../../components/layout/Page';
import { Row } from '../../components/layout/Stack';
import { useRoster, useToday } from '../../hooks/data';
import { BoardFilters, type BoardFilter } from './components/BoardFilters';
import { BoardLinks } from './components/BoardLinks';
import { ChildDayCard } from './components/ChildDayCard';
import { LastEvening } from './components/LastEvening';
import { NewcomerCard } from './components/NewcomerCard';
import { UnpaidTicks } from './components/UnpaidTicks';
import { WaitingClaims } from './components/WaitingClaims';
import { WelcomeBack } from './components/WelcomeBack';
import { YesterdayStrip } from './components/YesterdayStrip';

const NO_FILTER: BoardFilter = { childId: null, slot: null };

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
  const syncNotice = useSyncNotice();
  const [{ childId, slot }, setFilter] = useState(NO_FILTER);
  const chosen = children.find(({ id }) => id === childId);
  const filter = { childId: chosen?.id ?? null, slot };

  const actions = (
    <>
      <IconButton
        icon="document-text-outline"
        label={t('board.notes')}
        onPress={() => navigation.navigate('Notes', chosen && { childId: chosen.id })}
      />
      <PillButton
        size="compact"
        icon="happy"
        label={t('board.childMode')}
        onPress={() => navigation.navigate('ChildModeEntry')}
      />
    </>
  );
  return (
    <Page
      isFullWidth={children.length > 1}
      title={t('tabs.Board')}
      subtitle={formatDay(today, 'recent')}
      actions={actions}
      controls={<BoardFilters filter={filter} onChange={setFilter} />}
      footer={syncNotice}
    >
      <NewcomerCard />
      <UnpaidTicks />
      <LastEvening childId={filter.childId} />
      <WelcomeBack otherwise={<YesterdayStrip />} />
      <WaitingClaims {...filter} />
      <Row gap="lg" wrap style={{ alignItems: 'flex-start' }}>
        {(chosen ? [chosen] : children).map((child) => (
          <ChildDayCard key={child.id} child={child} slot={slot} />
        ))}
      </Row>
      <BoardLinks />
      <InstallHint />
    </Page>
  );
}
