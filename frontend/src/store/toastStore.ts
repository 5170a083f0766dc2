import { create } from 'zustand';

type ToastTone = 'info' | 'praise' | 'problem';

interface ToastMessage {
  id: number;
  text: string;
  tone: ToastTone;
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

let lastId = 0;

export function showToast(text: string, tone: ToastTone = 'info'): void {
  lastId += 1;
  useToastStore.setState({ toast: { id: lastId, text, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
