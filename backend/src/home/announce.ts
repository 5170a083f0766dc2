import { HOME_HOST } from '@aile-panosu/core';
import { getResponder } from '@homebridge/ciao';

/** Answers to the `.local` name on these addresses' networks, until the returned function is called. */
export function announceName(
  addresses: string[],
  port: number,
  onTaken: () => void,
): () => Promise<void> {
  // Given no address, the library would take every network.
  if (addresses.length === 0) return () => Promise.resolve();
  const responder = getResponder({ interface: addresses, disableIpv6: true });
  const service = responder.createService({
    name: 'Aile Panosu',
    type: 'https',
    hostname: HOME_HOST,
    port,
    disabledIpv6: true,
  });
  service.on('hostname-change', onTaken).advertise().catch(console.error);
  return () => responder.shutdown();
}
