import { ageBandOn, type Child, type Day } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { BadgeShelf } from '../../../components/badges/BadgeShelf';
import { useRewards } from '../../../hooks/data';
import { NewsPage } from '../messages/NewsPage';
import { RewardRequestPage } from '../messages/RewardRequestPage';
import { ChildStore } from '../store/ChildStore';
import { DayGreeting } from '../today/DayGreeting';
import { TodayTasks } from '../today/TodayTasks';
import { useBackButton } from '../useBackButton';
import { useNews } from '../useNews';
import { ChildFrame } from './ChildFrame';
import { ChildTabs, type ChildPart } from './ChildTabs';
import { DoneSoFar } from './DoneSoFar';

interface Props {
  child: Child;
  today: Day;
  onOpenGate: () => void;
  /** Where siblings share the phone. */
  onPassOn?: () => void;
}

/** One child's visit on one day. A reward request or news covers the three parts while it lasts. */
export function ChildHome({ child, today, onOpenGate, onPassOn }: Props): ReactElement {
  const band = ageBandOn(child.birthDate, today);
  const [part, setPart] = useState<ChildPart>('today');
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [chosenRewardId, setChosenRewardId] = useState<string | null>(null);
  const chosenReward = useRewards().find(({ id }) => id === chosenRewardId);
  const { news, dismiss, lastVisit } = useNews(child.id, today, Boolean(chosenReward));
  const closeRequest = (): void => setChosenRewardId(null);

  useBackButton(() => {
    if (news) dismiss();
    else if (part === 'today') onPassOn?.();
    else setPart('today');
  });

  const viewProps = { child, band };
  return (
    <>
      <ChildFrame
        child={child}
        part={part}
        isCovered={Boolean(chosenReward ?? news)}
        onOpenGate={onOpenGate}
        onPassOn={onPassOn}
        scene={
          part === 'today' && (
            <DayGreeting {...viewProps} lastVisit={lastVisit} tappedId={tappedId} />
          )
        }
        tabs={<ChildTabs {...viewProps} part={part} onChange={setPart} />}
      >
        {part === 'today' && <TodayTasks {...viewProps} onClaimed={setTappedId} />}
        {part === 'store' && <ChildStore {...viewProps} onChoose={setChosenRewardId} />}
        {part === 'badges' && (
          <>
            <DoneSoFar child={child} />
            <BadgeShelf childId={child.id} audience="child" />
          </>
        )}
      </ChildFrame>
      {chosenReward && (
        <RewardRequestPage {...viewProps} reward={chosenReward} onClose={closeRequest} />
      )}
      {news && <NewsPage key={news.kind} {...viewProps} news={news} onClose={dismiss} />}
    </>
  );
}
