import { networkInterfaces } from 'node:os';

/** These tests announce a name and take ports 80 and 443. */
export default function requireOwnNetwork() {
  if (Object.keys(networkInterfaces()).join() !== 'lo')
    throw new Error('Run these through .ci/hosted.');
}
