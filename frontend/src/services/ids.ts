import { randomUUID } from 'expo-crypto';

/** Make it once for a form or a request, so that sending again changes nothing. */
export function newId(): string {
  return randomUUID();
}
