import { HOME_HOST } from '@aile-panosu/core';
import { getResponder } from '@homebridge/ciao';

/** Answers to the `.local` name on this address's network, until the returned function is called. */
export function announceName(
  address: string,
  port: number,
  onTaken: () => void,
): () => Promise<void> {
  const responder = getResponder({ interface: address, disableIpv6: true });
  const service = responder.createService({
    name: 'Aile Panosu',
    type: 'https',
    hostname: HOME_HOST,
    port,
    // With an empty record, the library takes its own announcement for a rival's, again and again.
    txt: { path: '/' },
    disabledIpv6: true,
  });
  service.on('hostname-change', onTaken).advertise().catch(console.error);
  return () => responder.shutdown();
}
