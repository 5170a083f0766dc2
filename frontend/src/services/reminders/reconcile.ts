import { useClockStore } from '../../store/clockStore';
import { useFamilyStore, utcOffsetOf } from '../../store/familyStore';
import { useReminderStore } from '../../store/reminderStore';
import { readFamilyView, useViewStore } from '../../store/viewStore';
import { phoneNow, phoneTimeZone } from '../device/phoneClock';
import { oneAtATime } from '../oneAtATime';
import { deviceNotifier } from './deviceNotifier';
import { planReminders, type Reminder } from './plan';

/** Planning waits for a pause in the taps. */
const DEBOUNCE_MS = 800;

let timer: ReturnType<typeof setTimeout> | undefined;
/** After a forced stop, Android still lists the reminders whose alarms it has ended. */
let isListTrusted = false;

function currentPlan(): Reminder[] {
  const clock = {
    // The system fires reminders by the phone's own clock.
    now: phoneNow(),
    today: useClockStore.getState().today,
    utcOffsetMinutes: utcOffsetOf(useFamilyStore.getState()),
    phoneTimeZone: phoneTimeZone(),
  };
  return planReminders(readFamilyView(), clock, deviceNotifier.capacity);
}

async function applyPlan(): Promise<void> {
  const permission = await deviceNotifier.permission();
  useReminderStore.setState({ permission });
  const scheduled = await deviceNotifier.scheduled();
  const isAllowed = permission === 'granted' || !deviceNotifier.needsPermission;
  const plan = isAllowed && useReminderStore.getState().isOn ? currentPlan() : [];

  const planned = new Set(plan.map(({ id }) => id));
  for (const id of scheduled.keys()) {
    if (!planned.has(id)) await deviceNotifier.cancel(id).catch(console.warn);
  }
  const mayKeep = isListTrusted;
  isListTrusted = true;
  for (const { id, when, repeatWeekdays, text } of plan) {
    if (mayKeep && scheduled.get(id) === text) continue;
    await deviceNotifier.schedule(id, when, repeatWeekdays, text).catch((error: unknown) => {
      isListTrusted = false;
      console.warn(error);
    });
  }
}

/**
 * Makes the phone's reminders match the family's data, touching only those that differ.
 * A failure of the system's scheduler stops nothing else, and the next run makes up for it.
 */
export const reconcileReminders = oneAtATime(() => applyPlan().catch(console.warn));

/** An alarm keeps the timing that it was set with. */
export function resetReminders(): Promise<void> {
  isListTrusted = false;
  return reconcileReminders();
}

function reconcileSoon(): void {
  clearTimeout(timer);
  timer = setTimeout(() => void reconcileReminders(), DEBOUNCE_MS);
}

export function watchReminders(): void {
  useViewStore.subscribe(({ view }, before) => {
    // A reminder that has fired still shows the name of a child who is gone.
    if (view.children.length < before.view.children.length) void deviceNotifier.dismissFired();
    reconcileSoon();
  });
  void reconcileReminders();
}
