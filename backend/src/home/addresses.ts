import { BlockList } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';

/** Home routers hand out the first range. The last is mostly Docker's. */
export const PRIVATE_RANGES = [
  { network: '192.168.0.0', prefix: 16 },
  { network: '10.0.0.0', prefix: 8 },
  { network: '172.16.0.0', prefix: 12 },
];

/** Containers, virtual machines and VPNs, which a phone on the Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE =
  /^(docker|podman|br-|bridge|cni|lx[cd]br|virbr|vbox|vmnet|u?tun|tap|ppp|wg|zt)/;

const RANGE_LISTS = PRIVATE_RANGES.map(({ network, prefix }) => {
  const list = new BlockList();
  list.addSubnet(network, prefix);
  return list;
});

/** This computer's private IPv4 addresses, first the one that phones most likely reach. */
export function findHomeAddresses(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string[] {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, list = []]) => list.map(({ address }) => address));
  return RANGE_LISTS.flatMap((list) => addresses.filter((address) => list.check(address)));
}
