import { ageBandOn, type Child, type Day } from '@aile-panosu/core';
import { useState, type ReactElement } from 'react';
import { BadgeShelf } from '../../../components/badges/BadgeShelf';
import { useRewards } from '../../../hooks/data';
import { NewsPage } from '../moments/NewsPage';
import { WishPage } from '../moments/WishPage';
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
  onDoor: () => void;
}

/** One child's visit on one day. A wish or a piece of news covers the three parts while it lasts. */
export function ChildHome({ child, today, onDoor }: Props): ReactElement {
  const band = ageBandOn(child.birthDate, today);
  const [part, setPart] = useState<ChildPart>('today');
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [wishId, setWishId] = useState<string | null>(null);
  const wish = useRewards().find(({ id }) => id === wishId);
  const { news, dismiss, lastVisit } = useNews(child.id, today, Boolean(wish));
  const closeWish = (): void => setWishId(null);

  useBackButton(() => {
    if (wish) closeWish();
    else if (news) dismiss();
    else setPart('today');
  });

  const reader = { child, band };
  return (
    <>
      <ChildFrame
        child={child}
        part={part}
        isCovered={Boolean(wish ?? news)}
        onDoor={onDoor}
        scene={
          part === 'today' && <DayGreeting {...reader} lastVisit={lastVisit} tappedId={tappedId} />
        }
        tabs={<ChildTabs {...reader} part={part} onChange={setPart} />}
      >
        {part === 'today' && <TodayTasks {...reader} onClaimed={setTappedId} />}
        {part === 'store' && <ChildStore {...reader} onWish={setWishId} />}
        {part === 'badges' && (
          <>
            <DoneSoFar child={child} />
            <BadgeShelf childId={child.id} audience="child" />
          </>
        )}
      </ChildFrame>
      {wish && <WishPage {...reader} reward={wish} onClose={closeWish} />}
      {news && <NewsPage key={news.kind} {...reader} news={news} onClose={dismiss} />}
    </>
  );
}
