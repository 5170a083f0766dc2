import { useEffect, type ReactElement } from 'react';
import { RequestError } from '../api/requestError';
import { LoadError } from '../components/feedback/LoadError';
import { Spinner } from '../components/feedback/Spinner';
import { PageFrame } from '../components/layout/PageFrame';
import { loadLaterScreens, useLaterScreensStore } from './laterScreensStore';

const NOT_FETCHED = new RequestError('offline');

/** Stands in for a screen whose script has not come yet. */
export function PendingScreen(): ReactElement {
  const hasFailed = useLaterScreensStore((state) => state.hasFailed);

  useEffect(loadLaterScreens, []);

  return (
    <PageFrame>
      {hasFailed ? <LoadError failure={NOT_FETCHED} retry={loadLaterScreens} /> : <Spinner />}
    </PageFrame>
  );
}
