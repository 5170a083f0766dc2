import { create } from 'zustand';

export const useChildModeStore = create<{ childId: string | null }>(() => ({ childId: null }));
