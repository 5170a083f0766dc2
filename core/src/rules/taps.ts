import type { Instant, Tap, Taps, TaskInstance } from '../model/entities';
import { LIMITS } from '../model/limits';

/** From the time that the phone sent, so a tap keeps its name where the server corrects that time. */
export function tapIdOf(sentAt: Instant, parentId: string | null): string {
  return `${sentAt}_${parentId}`;
}

function impliedTaps({ doneBy: by, doneAt, markedAt }: TaskInstance): Taps {
  const times = doneAt === null ? [] : [...new Set([doneAt, markedAt ?? doneAt])];
  return {
    ticks: times.map((at) => ({ id: tapIdOf(at, by), by, at })),
    skips: [],
    undoneAt: doneAt === null ? markedAt : null,
    takenBack: [],
  };
}

export function tapsOf(instance: TaskInstance): Taps {
  return instance.taps ?? impliedTaps(instance);
}

export function latestOf(...instants: (Instant | null)[]): Instant | null {
  return instants.reduce((latest, at) => ((at ?? '') > (latest ?? '') ? at : latest), null);
}

/** Stores the taps only where the other fields do not say the same, which is rare. */
export function withTaps(instance: TaskInstance, taps: Taps): TaskInstance {
  const markedAt = latestOf(taps.undoneAt, ...taps.ticks.map(({ at }) => at));
  const plain = { ...instance, markedAt, taps: null };
  return JSON.stringify(impliedTaps(plain)) === JSON.stringify(taps) ? plain : { ...plain, taps };
}

/** Adds nothing for a tap that is known, or that an undo has already overtaken. */
export function addTap(taps: Taps, list: 'ticks' | 'skips', tap: Tap): Taps {
  const isKnown = taps.takenBack.includes(tap.id) || taps[list].some(({ id }) => id === tap.id);
  if (isKnown || tap.at < (taps.undoneAt ?? '')) return taps;
  return { ...taps, [list]: [...taps[list].slice(0, LIMITS.tapsPerInstance - 1), tap] };
}

/** Takes back the named taps, or without names all up to `at`. */
export function removeTaps(taps: Taps, at: Instant, ids?: string[]): Taps {
  const stands = (tap: Tap): boolean => (ids ? !ids.includes(tap.id) : tap.at > at);
  const takenBack = [...new Set([...taps.takenBack, ...(ids ?? [])])];
  return {
    ticks: taps.ticks.filter(stands),
    skips: taps.skips.filter(stands),
    undoneAt: ids ? taps.undoneAt : latestOf(at, taps.undoneAt),
    takenBack: takenBack.slice(-2 * LIMITS.tapsPerInstance),
  };
}

/**
 * What an undo without names can only mean: the parent's own set-aside, or own ticks that were
 * still on their way. Undefined where it means every earlier tap.
 */
export function ownTapIds({ ticks, skips, takenBack }: Taps, undo: Tap): string[] | undefined {
  // Noted with the taps, so that it means no more when it is sent again.
  const undoId = `${undo.id}_undo`;
  if (takenBack.includes(undoId)) return [];
  const isOwn = ({ by, at }: Tap): boolean => by === undo.by && at < undo.at;
  const ownTicks = ticks.filter(({ by }) => by === undo.by);
  const wereOnTheirWay = ownTicks.every((tick) => isOwn(tick) && undo.at < (tick.arrivedAt ?? ''));
  const meant = ownTicks.length === 0 && skips.some(isOwn) ? skips : ownTicks;
  return meant.length > 0 && wereOnTheirWay ? [...meant.map(({ id }) => id), undoId] : undefined;
}

/** What an undo names: the taps that the parent can see. Any other is not theirs to take back. */
export function shownTapIds(instance: TaskInstance, isSetAside: boolean): string[] {
  return tapsOf(instance)[isSetAside ? 'skips' : 'ticks'].map(({ id }) => id);
}

/** The times of all the taps that an instance knows of. */
export function tapTimesOf(instance: TaskInstance): Instant[] {
  const { skips, takenBack } = tapsOf(instance);
  return [
    instance.markedAt,
    instance.claimedAt,
    instance.returnedAt,
    ...skips.map(({ at }) => at),
    ...takenBack.map((id) => id.split('_', 1).join()),
  ].filter((at) => at !== null);
}
