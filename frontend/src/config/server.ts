import { pageOrigin } from './pageOrigin';

const LOOPBACK = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

// Expo fills this in at build time, and only where it is spelled out like this.
const configured = process.env.EXPO_PUBLIC_API_URL;

export const serverAddress = (configured?.trim() || pageOrigin || '').replace(/\/+$/, '');

function findProblem(): 'missing' | 'not_https' | null {
  if (serverAddress === '') return 'missing';
  if (/^https:\/\//i.test(serverAddress)) return null;
  const allowsPlainHttp = __DEV__
    ? /^http:\/\//i.test(serverAddress)
    : pageOrigin !== null && LOOPBACK.test(serverAddress);
  return allowsPlainHttp ? null : 'not_https';
}

/** While there is one, the app makes no call at all. */
export const serverAddressProblem = findProblem();
