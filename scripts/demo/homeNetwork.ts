import type { NetworkInterfaceInfo } from 'node:os';

/** Home routers hand out the first range. The last is mostly Docker's. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

export function findHomeAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces).flatMap((list = []) => list.map((it) => it.address));
  const [best] = PRIVATE_RANGES.flatMap((range) => addresses.filter((it) => range.test(it)));
  if (!best) throw new Error('This computer is on no home network. Join your Wi-Fi first.');
  return best;
}

/** `--clear`, since Metro's cache may hold another server's address. */
export function expoCommandFor(serverUrl: string): string {
  const settings = `EXPO_PUBLIC_API_URL=${serverUrl} EXPO_OFFLINE=1 EXPO_NO_TELEMETRY=1`;
  return `${settings} npm exec --workspace frontend -- expo start --go --clear`;
}
