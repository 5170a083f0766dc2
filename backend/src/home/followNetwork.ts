import type { Server } from 'node:https';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOME_HOST } from '@aile-panosu/core';
import { EVERY_ADDRESS } from '../config/settings';
import { portOf } from '../http/listener';
import { findHomeAddresses } from './addresses';
import { announceName } from './announce';
import { issueCertificate, type Authority } from './certificates';

const CHECK_MS = 2000;
const TAKEN_NAME_RETRY_MS = 60_000;

interface HomeServer {
  listener: Server;
  host: string;
  authority: Authority;
  /** Tells the address for phones, and each change of it. Null while there is none. */
  onAddress: (address: string | null) => void;
  onNameTaken: () => void;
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

  for (; ; await sleep(CHECK_MS)) {
    const addresses = findHomeAddresses(networkInterfaces()).filter(
      (address) => host === EVERY_ADDRESS || address === host,
    );
    const due = [new Date().toDateString(), ...addresses].join();
    if (due === served) continue;
    served = due;
    listener.setSecureContext(await issueCertificate(authority, HOME_HOST, addresses));
    // A farewell cannot be sent from an address that is gone.
    await stopAnnouncing?.().catch(() => {});
    stopAnnouncing = announceName(addresses, port, retryName);
    const [best = null] = addresses;
    if (best !== told) server.onAddress((told = best));
  }
}
