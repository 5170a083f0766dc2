import { ScrollView } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { space } from '../../theme';

function reveal(view: HTMLElement | null): void {
  if (!view) return;
  view.style.scrollMargin = `${space.xl}px`;
  view.scrollIntoView({
    block: 'nearest',
    behavior: useReducedMotion.getState() ? 'instant' : 'smooth',
  });
}

export const useReveal = (): typeof reveal => reveal;

/** A browser finds what to scroll by itself. */
export const RevealingScrollView = ScrollView;
