import { create } from 'zustand';
import { persistStore } from '../storage/persistStore';

export const useInstallHintStore = create<{ isDismissed: boolean }>(() => ({ isDismissed: false }));

export function dismissInstallHint(): void {
  useInstallHintStore.setState({ isDismissed: true });
}

export function restoreInstallHint(): Promise<void> {
  return persistStore('aile.installHint', useInstallHintStore);
}
