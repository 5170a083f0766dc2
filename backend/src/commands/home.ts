import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { HOME_HOST, isHomeNetworkHost } from '@aile-panosu/core';
import { isLoopback, type Settings } from '../config/settings';
import { loadAuthority } from '../home/authorityFile';
import { issueCertificate } from '../home/certificates';
import { followNetwork } from '../home/followNetwork';
import { buildGuide } from '../home/guide';
import { describeNoNetwork, describePhoneSetup, NAME_TAKEN } from '../home/terminal';
import { createTlsListener, listen, portOf } from '../http/listener';
import { describeDatabase } from './databaseAccess';
import { serveUntilStopped } from './serve';

/** The computer may have a public address too. */
function dropOutsider(socket: Socket): void {
  const address = socket.remoteAddress ?? '';
  if (!isHomeNetworkHost(address) && !isLoopback(address)) socket.destroy();
}

/** Serves the home network over HTTPS, and on the next port the guide that gets a phone there. */
export async function serveHome(settings: Settings, webFolder: string): Promise<never> {
  const { host } = settings;
  const authority = await loadAuthority(settings.dataDir);
  const listener = createTlsListener(await issueCertificate(authority, HOME_HOST, []));
  await serveUntilStopped(settings, webFolder, listener.on('connection', dropOutsider));

  const guide = createServer(buildGuide(authority.root, portOf(listener)));
  const guidePort = settings.port === 0 ? 0 : settings.port + 1;
  await listen(guide.on('connection', dropOutsider), { host, port: guidePort });

  console.log(`The data is in ${describeDatabase(settings.database)}`);
  console.log(`The guide for phones is at http://${HOME_HOST}:${portOf(guide)}`);
  console.log(`Aile Panosu is ready at https://${HOME_HOST}:${portOf(listener)}`);

  let lastNews = '';
  function tell(news: string): void {
    if (news !== lastNews) console.log((lastNews = news));
  }
  return followNetwork({
    listener,
    host,
    authority,
    onAddress: (address) =>
      tell(
        address
          ? describePhoneSetup(`http://${address}:${portOf(guide)}`, authority.root)
          : describeNoNetwork(host),
      ),
    onNameTaken: () => tell(NAME_TAKEN),
  });
}
