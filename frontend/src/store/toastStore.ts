import { create } from 'zustand';

type ToastTone = 'info' | 'praise' | 'problem';

interface ToastMessage {
  id: number;
  text: string;
  tone: ToastTone;
}

interface ToastState {
  toast: ToastMessage | null;
  /** The width of the buttons at the top right of the page that shows. */
  clearance: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, clearance: 0 }));

let lastId = 0;

export function showToast(text: string, tone: ToastTone = 'info'): void {
  lastId += 1;
  useToastStore.setState({ toast: { id: lastId, text, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
