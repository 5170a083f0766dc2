import { pageOrigin } from './pageOrigin';

const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

// Expo fills this in at build time, and only where it is spelled out like this.
const configured = process.env.EXPO_PUBLIC_API_URL;

/** The only server of this build or page. Without one, the parent chooses. */
export const builtInAddress = (configured?.trim() || pageOrigin)?.replace(/\/+$/, '') ?? null;

/** The app makes no call to any other. */
export function isSafeAddress(address: string | null): address is string {
  if (address === null) return false;
  if (/^https:\/\//i.test(address)) return true;
  return __DEV__ ? /^http:\/\//i.test(address) : pageOrigin !== null && LOOPBACK.test(address);
}
