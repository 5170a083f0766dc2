type Enqueue = <Result>(queue: string, job: () => Promise<Result>) => Promise<Result>;

class QueueTimeoutError extends Error {
  override readonly name = 'QueueTimeoutError';
}

/** Runs the jobs of each queue one by one. One whose turn comes after `maxWaitMs` fails unstarted. */
export function createQueues(maxWaitMs = Infinity): Enqueue {
  const lastJobs = new Map<string, Promise<unknown>>();
  return (queue, job) => {
    const deadline = performance.now() + maxWaitMs;
    const start: typeof job = () =>
      performance.now() > deadline ? Promise.reject(new QueueTimeoutError()) : job();
    const result = lastJobs.get(queue)?.then(start, start) ?? job();
    lastJobs.set(queue, result);
    return result.finally(() => lastJobs.get(queue) === result && lastJobs.delete(queue));
  };
}
