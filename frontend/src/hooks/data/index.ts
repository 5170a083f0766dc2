export type { TaskEntry } from '@aile-panosu/core';
export { askReminderPermission } from '../../services/reminders/settings';
export { readFamilyView } from '../../store/viewStore';
export * from './entries';
export * from './reminders';
export * from './rows';
export {
  useAbsenceAround,
  useNoteCounts,
  usePointsPage,
  useServerInfo,
  useStreaks,
  useUnansweredAbsence,
} from './serverQueries';
export * from './status';
