import {
  daysIn,
  EVERY_DAY,
  instantAt,
  isRestDay,
  isScheduledOn,
  isToDo,
  shiftDay,
  weekdayOf,
  zoneClockOf,
  type Child,
  type Day,
  type FamilyView,
  type Task,
  type WallClock,
} from '@aile-panosu/core';
import { subMinutes } from 'date-fns/subMinutes';
import { translate } from '../../locales/i18n';

/** Places kept for the next appointments, so that daily tasks never crowd them out. */
const APPOINTMENT_PLACES = 8;
const APPOINTMENT_LEAD_MINUTES = [60, 0];
const PLANNED_DAYS = 8 * 7;

/** Takes one of the system's places: it fires once, on one weekday, or every day. */
export interface Reminder {
  /** Changes with the time, so a reminder with a known id and text needs no scheduling again. */
  id: string;
  when: Date;
  repeatWeekdays: number[];
  text: string;
}

interface PlanClock {
  now: number;
  today: Day;
  utcOffsetMinutes: number;
  phoneTimeZone: string;
}

const nearestFirst = (a: Reminder, b: Reminder): number => a.when.getTime() - b.when.getTime();

/** The planned days, by weekday. */
function comingDays(today: Day): Record<number, Day[]> {
  const byWeekday: Record<number, Day[]> = {};
  for (const day of daysIn({ from: today, to: shiftDay(today, PLANNED_DAYS) })) {
    (byWeekday[weekdayOf(day)] ??= []).push(day);
  }
  return byWeekday;
}

function taskReminders(view: FamilyView, child: Child, clock: PlanClock): Reminder[] {
  const daysByWeekday = comingDays(clock.today);
  const restDays = view.restDays.filter(({ childId }) => childId === child.id);
  // At home the phone's own calendar knows of a coming change to summer time. The offset does not.
  const isAtHome = view.families[0]?.timeZone === clock.phoneTimeZone;
  const dateAt = (wall: WallClock): Date =>
    new Date(isAtHome ? `${wall.day}T${wall.time}:00` : instantAt(wall, clock.utcOffsetMinutes));
  const isOpen = (task: Task, day: Day): boolean =>
    isScheduledOn(task, day) &&
    !isRestDay(day, restDays) &&
    !view.entriesByDay[day]?.some(
      ({ instance }) => instance.taskId === task.id && !isToDo(instance),
    );

  return view.tasks.flatMap((task) => {
    const time = task.reminderTime;
    if (task.childId !== child.id || !task.active || time === null) return [];
    const text = translate('reminders.task', { name: child.name, title: task.title });
    if (task.onceFrom) {
      const when = dateAt({ day: task.onceFrom, time });
      return when.getTime() > clock.now && isOpen(task, task.onceFrom)
        ? once(task.id, when, text)
        : [];
    }

    const reminders = task.weekdays.flatMap((weekday): Reminder[] => {
      const coming = (daysByWeekday[weekday] ?? [])
        .map((day) => ({ day, when: dateAt({ day, time }) }))
        .filter(({ when }) => when.getTime() > clock.now);
      const due = coming.filter(({ day }) => isOpen(task, day)).map(({ when }) => when);
      // A repeating reminder never runs out, but it follows the phone's zone and can skip no day.
      if (due[0] && isAtHome && due.length === coming.length) {
        return [
          { id: `${task.id}@${weekday}-${time}`, when: due[0], repeatWeekdays: [weekday], text },
        ];
      }
      return due.map((when) => once(task.id, when, text));
    });
    const weekly = reminders.filter(({ repeatWeekdays }) => repeatWeekdays.length > 0);
    const [next] = weekly.sort(nearestFirst);
    if (!next || weekly.length < EVERY_DAY.length) return reminders;
    return [{ ...next, id: `${task.id}@daily-${time}`, repeatWeekdays: [...EVERY_DAY] }];
  });
}

function once(rowId: string, when: Date, text: string): Reminder {
  return { id: `${rowId}@${when.getTime()}`, when, repeatWeekdays: [], text };
}

/** A note may hold health data, so its text never reaches the lock screen. */
function appointmentReminders(view: FamilyView, child: Child, clock: PlanClock): Reminder[] {
  const timeZone = view.families[0]?.timeZone ?? 'UTC';
  return view.notes
    .filter(({ childId, type, remind }) => childId === child.id && type === 'appointment' && remind)
    .filter(({ date }) => Date.parse(date) > clock.now)
    .flatMap(({ id, date }) => {
      const { time } = zoneClockOf(timeZone, clock.utcOffsetMinutes, clock.now).wallClockOf(date);
      const text = translate('reminders.appointment', { name: child.name, time });
      return APPOINTMENT_LEAD_MINUTES.map((lead) => once(id, subMinutes(date, lead), text));
    })
    .filter(({ when }) => when.getTime() > clock.now);
}

/** The reminders that the phone should hold now, nearest first. */
export function planReminders(view: FamilyView, clock: PlanClock, capacity: number): Reminder[] {
  const tasks = view.children.flatMap((child) => taskReminders(view, child, clock));
  const appointments = view.children
    .flatMap((child) => appointmentReminders(view, child, clock))
    .sort(nearestFirst);
  const others = [...tasks, ...appointments.slice(APPOINTMENT_PLACES)].sort(nearestFirst);
  return [...appointments.slice(0, APPOINTMENT_PLACES), ...others]
    .slice(0, capacity)
    .sort(nearestFirst);
}
