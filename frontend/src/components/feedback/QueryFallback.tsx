import type { ReactElement } from 'react';
import type { ServerQuery } from '../../hooks/data/serverQueries';
import { LoadError } from './LoadError';
import { Spinner } from './Spinner';

/** Stands in for data that is still on its way, or did not come. */
export function QueryFallback({ read }: { read: ServerQuery<unknown> }): ReactElement {
  return read.failure ? <LoadError failure={read.failure} retry={read.retry} /> : <Spinner />;
}
