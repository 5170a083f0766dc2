import { nextNews, markNewsSeen, type Day, type News } from '@aile-panosu/core';
import { useEffect, useMemo, useState } from 'react';
import { useUtcOffset } from '../../hooks/data';
import { recordSeenNews } from '../../services/childMode';
import { useSeenNewsStore } from '../../store/childModeStore';
import { useViewStore } from '../../store/viewStore';

interface Telling {
  news: News | null;
  dismiss: () => void;
  /** The child's visit before this one. */
  lastVisit: Day;
}

/**
 * The news of one visit. The phone remembers it as soon as it shows, so that a restart repeats
 * nothing; the visit keeps it until it is dismissed, so that more of its kind can still join it.
 */
export function useNews(childId: string, today: Day, isHeld: boolean): Telling {
  const view = useViewStore((state) => state.view);
  const utcOffsetMinutes = useUtcOffset();
  const [before] = useState(() => useSeenNewsStore.getState()[childId]);
  const [dismissed, setDismissed] = useState(() => markNewsSeen(before, today));

  const news = useMemo(
    () => (isHeld ? null : nextNews(view, dismissed, { childId, today, utcOffsetMinutes })),
    [isHeld, view, dismissed, childId, today, utcOffsetMinutes],
  );
  useEffect(() => recordSeenNews(childId, today, news?.keys), [childId, today, news]);

  return {
    news,
    dismiss: () => setDismissed(markNewsSeen(dismissed, today, news?.keys)),
    lastVisit: before?.lastVisit ?? today,
  };
}
