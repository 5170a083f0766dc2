import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { runCommand } from '../../backend/src/commands/runCommand';
import { serveUntilStopped } from '../../backend/src/commands/serve';
import { readSettings, type Settings } from '../../backend/src/config/settings';
import { IN_MEMORY } from '../../backend/src/database/sqlite/connect';
import { makeHistory } from './history';
import { expoCommandFor, findHomeAddress } from './homeNetwork';

/** Not the real server's port, so that a browser keeps the two apart. */
const DEMO_PORT = '3001';
const WEB_BUILD = fileURLToPath(new URL('../../dist/web', import.meta.url));

await runCommand(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const homeAddress = lan && findHomeAddress(networkInterfaces());
  // No other setting is read, so the demo cannot touch real data, and its own ends with it.
  const settings: Settings = {
    ...readSettings({ PORT: process.env.PORT ?? DEMO_PORT, LOG_LEVEL: 'warn' }),
    ...(lan && { host: '0.0.0.0' }),
    database: { engine: 'sqlite', file: IN_MEMORY },
  };
  const { url, backend } = await serveUntilStopped(settings, WEB_BUILD);
  const plan = { children: 3, tasks: 7, days: 30, seed: 1 };
  const { founder, partner } = await makeHistory(backend.database, plan);

  const { port } = new URL(url);
  const forPhones = homeAddress
    ? `Your home network can reach it too, without encryption.
For Expo Go, run this in another terminal, in this folder:

  ${expoCommandFor(`http://${homeAddress}:${port}`)}`
    : 'To try it on a phone with Expo Go: npm run demo -- --lan';
  console.log(`
The demo is ready at http://127.0.0.1:${port}

  E-mail:    ${founder.credentials.email} (the other parent: ${partner.credentials.email})
  Password:  ${founder.credentials.password}

${forPhones}

Ctrl+C ends the demo, and its data with it.`);
});
