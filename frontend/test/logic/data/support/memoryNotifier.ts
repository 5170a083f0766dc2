const DAY_MS = 24 * 60 * 60 * 1000;
/** By the number of a reminder's weekdays. */
const REPEAT_MS = { 1: 7 * DAY_MS, 7: DAY_MS };
const IOS_LIMIT = 64;

/** A Notifier that records its calls, and holds no more reminders than iOS does. */
export function createMemoryNotifier() {
  const waiting = new Map();
  const notifier = {
    capacity: IOS_LIMIT,
    needsPermission: true,
    waiting,
    calls: [],
    allowed: 'granted',
    /** What the parent says when asked. */
    answer: 'granted',

    async schedule(id, when, repeatWeekdays, text) {
      notifier.calls.push('schedule');
      if (waiting.has(id) || waiting.size < IOS_LIMIT)
        waiting.set(id, { when, repeatWeekdays, text });
    },
    async cancel(id) {
      notifier.calls.push('cancel');
      waiting.delete(id);
    },
    permission: async () => notifier.allowed,
    async askPermission() {
      notifier.calls.push('askPermission');
      notifier.allowed = notifier.answer;
    },
    scheduled: async () => new Map([...waiting].map(([id, { text }]) => [id, text])),
    dismissFired: async () => void notifier.calls.push('dismissFired'),

    /** What would fire from now until an instant if the app stayed closed, in order. */
    firingsUntil(instant) {
      const [now, end] = [Date.now(), Date.parse(instant)];
      const firings = [];
      for (const { when, repeatWeekdays, text } of waiting.values()) {
        // The system knows no start date: a repeating reminder fires at its very next chance.
        const step = REPEAT_MS[repeatWeekdays.length] ?? Infinity;
        const first = now + 1 + ((when.getTime() - now - 1) % step);
        for (let at = first; at > now && at <= end; at += step) firings.push({ at, text });
      }
      return firings
        .sort((a, b) => a.at - b.at)
        .map(({ at, text }) => ({ at: new Date(at).toISOString(), text }));
    },
  };
  return notifier;
}
