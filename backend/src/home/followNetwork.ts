import type { Server } from 'node:https';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOME_HOST, isHomeNetworkHost } from '@aile-panosu/core';
import { EVERY_ADDRESS } from '../config/settings';
import { portOf } from '../http/listener';
import { findHomeAddresses } from './addresses';
import { announceName } from './announce';
import { issueCertificate, type Authority } from './certificates';

const CHECK_MS = 2000;
const SLEPT_AFTER_MS = 10_000;
const TAKEN_NAME_RETRY_MS = 60_000;

interface HomeServer {
  listener: Server;
  host: string;
  authority: Authority;
  /** Tells the address for phones, and each change of it. Null while there is none. */
  onAddress: (address: string | null) => void;
  onNameTaken: () => void;
}

function servedAddresses(host: string): string[] {
  const interfaces = networkInterfaces();
  if (host === EVERY_ADDRESS) return findHomeAddresses(interfaces);
  const isUp = Object.values(interfaces).some((list) =>
    list?.some(({ address }) => address === host),
  );
  return isUp && isHomeNetworkHost(host) ? [host] : [];
}

/** Renews the certificate and the name's announcement each day, and whenever an address changes. */
export async function followNetwork(server: HomeServer): Promise<never> {
  const { listener, host, authority } = server;
  const port = portOf(listener);
  let served: string | undefined;
  let told: string | null | undefined;
  let stopAnnouncing: (() => Promise<void>) | undefined;
  let nameRetry: NodeJS.Timeout | undefined;

  function retryName(): void {
    server.onNameTaken();
    clearTimeout(nameRetry);
    nameRetry = setTimeout(() => (served = undefined), TAKEN_NAME_RETRY_MS);
  }

  for (let checkedAt = Date.now(); ; await sleep(CHECK_MS)) {
    // After a sleep, an adapter can be back with its old address and yet deaf to the name.
    if (Date.now() - checkedAt > SLEPT_AFTER_MS) served = undefined;
    checkedAt = Date.now();
    const addresses = servedAddresses(host);
    const due = [new Date().toDateString(), ...addresses].join();
    if (due === served) continue;
    served = due;
    listener.setSecureContext(await issueCertificate(authority, HOME_HOST, addresses));

    // Only one, or a phone could be answered with that of a network which it is not on.
    const [best = null] = addresses;
    // A farewell cannot be sent from an address that is gone.
    await stopAnnouncing?.().catch(() => {});
    stopAnnouncing = best ? announceName(best, port, retryName) : undefined;
    if (best !== told) server.onAddress((told = best));
  }
}
