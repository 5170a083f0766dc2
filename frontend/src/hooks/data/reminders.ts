import { askReminderPermission, setRemindersOn } from '../../services/reminders/settings';
import { useReminderStore, type ReminderState } from '../../store/reminderStore';

interface ReminderSettings extends ReminderState {
  setOn: (isOn: boolean) => void;
  ask: () => void;
}

const setOn = (isOn: boolean): void => void setRemindersOn(isOn);
const ask = (): void => void askReminderPermission();

export function useReminderSettings(): ReminderSettings {
  return { ...useReminderStore(), setOn, ask };
}
