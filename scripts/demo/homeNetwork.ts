import type { NetworkInterfaceInfo } from 'node:os';
import { findHomeAddresses } from '../../backend/src/home/addresses';

export function findHomeAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const [best] = findHomeAddresses(interfaces);
  if (!best) throw new Error('This computer is on no home network. Join your Wi-Fi first.');
  return best;
}

/** `--clear`, since Metro's cache may hold another server's address. */
export function expoCommandFor(serverUrl: string): string {
  const settings = `EXPO_PUBLIC_API_URL=${serverUrl} EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1`;
  return `${settings} npm exec --workspace frontend -- expo start --go --clear`;
}
