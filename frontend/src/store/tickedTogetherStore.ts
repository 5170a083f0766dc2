import { create } from 'zustand';

/** The taps of each list's last "Hepsi tamam", so that its undo outlasts a look at another list. */
export const useTickedTogetherStore = create<Record<string, string[]>>(() => ({}));
