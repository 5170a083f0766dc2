import { normalizeText } from '@aile-panosu/core';
import { updateOwnParent } from '../services/account';
import { useAccountStore } from '../store/accountStore';

interface NotesConsent {
  /** Only new text needs it: not an emptied note, and not the one that is stored. */
  isNeededFor: (typed: string) => boolean;
  give: () => Promise<unknown>;
}

export function useNotesConsent(storedText = ''): NotesConsent {
  const hasConsented = useAccountStore(({ parent }) => parent?.notesConsent);
  return {
    isNeededFor: (typed) => !hasConsented && !['', storedText].includes(normalizeText(typed)),
    give: () => updateOwnParent({ notesConsent: true }),
  };
}
