import { capitalize } from '@aile-panosu/core';
import { create } from 'zustand';

/** Carries a search to the Task Editor, since a route's parameters show in the address bar. */
export const useSearchedTitleStore = create<{ title: string }>(() => ({ title: '' }));

export function keepSearchedTitle(query: string): void {
  useSearchedTitleStore.setState({ title: capitalize(query) });
}
