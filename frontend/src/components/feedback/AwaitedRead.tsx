import type { ReactElement } from 'react';
import type { ServerRead } from '../../hooks/data/serverReads';
import { LoadFailure } from './LoadFailure';
import { Spinner } from './Spinner';

/** Stands in for data that is still on its way, or did not come. */
export function AwaitedRead({ read }: { read: ServerRead<unknown> }): ReactElement {
  return read.failure ? <LoadFailure failure={read.failure} retry={read.retry} /> : <Spinner />;
}
