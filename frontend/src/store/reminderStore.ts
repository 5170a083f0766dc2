import { create } from 'zustand';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface ReminderState {
  permission: ReminderPermission;
  /** The parent's own switch, for this phone. */
  isOn: boolean;
}

export const useReminderStore = create<ReminderState>(() => ({
  permission: 'undetermined',
  isOn: true,
}));
