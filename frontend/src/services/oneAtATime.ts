/**
 * Makes a job run one at a time. A call settles with a run that starts after it, and the calls
 * that wait together share that run.
 */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isWaiting = false;
  const start = (): Promise<void> => {
    isWaiting = false;
    return job();
  };
  return () => {
    if (!isWaiting) latest = latest.then(start, start);
    isWaiting = true;
    return latest;
  };
}
