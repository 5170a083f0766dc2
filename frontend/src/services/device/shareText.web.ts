import type { ShareOutcome } from './shareText';

/** Many desktop browsers have no share sheet. There the text is copied. */
export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    await navigator.share({ text });
  } catch (error) {
    const wasClosed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasClosed) return navigator.clipboard.writeText(text).then(() => 'copied');
  }
  return 'offered';
}
