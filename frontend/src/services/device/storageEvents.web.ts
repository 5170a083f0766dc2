import { MARK_PREFIX } from '../../storage/storedMarks';
import { TOKEN_KEY } from '../../storage/storedSession';

/** Tells when another tab queues a mark. */
export function watchOtherTabs(onMark: () => void): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    // Tabs share one stored sign-in, so each starts afresh when another signs in or out.
    if (key === TOKEN_KEY) window.location.reload();
    else if (key?.startsWith(MARK_PREFIX) && newValue !== null) onMark();
  });
}

/** Another tab, or a page that the back button wakes, must not stay on an adult screen. */
export function watchStorageKey(key: string, onChange: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && onChange());
  window.addEventListener('pageshow', ({ persisted }) => persisted && onChange());
}
