import { MARK_PREFIX } from '../../storage/storedMarks';
import { TOKEN_KEY } from '../../storage/storedSignIn';

export function watchOtherTabs(onMark: () => void): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    // Tabs share one stored sign-in, so each starts afresh when another signs in or out.
    if (key === TOKEN_KEY) window.location.reload();
    else if (key?.startsWith(MARK_PREFIX) && newValue !== null) onMark();
  });
}
