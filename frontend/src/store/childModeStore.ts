import { NO_WRONG_TRIES, type SeenNews, type WrongTries } from '@aile-panosu/core';
import { create } from 'zustand';

/** Stands for a child's id while the children take turns by themselves. */
export const ALL_CHILDREN = 'all';

interface ChildModeState {
  /** The child who has the phone, or `ALL_CHILDREN`. Null while a parent has it. */
  childId: string | null;
  wrongTries: WrongTries;
}

export const useChildModeStore = create<ChildModeState>(() => ({
  childId: null,
  wrongTries: NO_WRONG_TRIES,
}));

/** What this phone has told each child, by the child's id. */
export const useSeenNewsStore = create<Record<string, SeenNews>>(() => ({}));
