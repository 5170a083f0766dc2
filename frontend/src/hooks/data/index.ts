export type { TaskEntry } from '@aile-panosu/core';
export { askReminderPermission } from '../../services/reminders/settings';
export { readFamilyView } from '../../store/viewStore';
export * from './entries';
export * from './reminders';
export * from './rows';
export { useNoteCounts, useServerInfo, useStreaks } from './serverQueries';
export * from './status';
