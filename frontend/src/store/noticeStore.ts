import { create } from 'zustand';

type NoticeTone = 'info' | 'praise' | 'problem';

interface Notice {
  id: number;
  text: string;
  tone: NoticeTone;
}

export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

let lastId = 0;

export function showNotice(text: string, tone: NoticeTone = 'info'): void {
  lastId += 1;
  useNoticeStore.setState({ notice: { id: lastId, text, tone } });
}

export function clearNotice(): void {
  useNoticeStore.setState({ notice: null });
}
