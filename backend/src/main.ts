import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { printRecoveryCode } from './commands/recoveryCode';
import { serveUntilStopped } from './commands/serve';
import { readSettings } from './config/settings';

/** This file runs as the bundle `dist/server.js`, which has the web build beside it. */
const WEB_BUILD = fileURLToPath(new URL('./web', import.meta.url));

const program = new Command('aile-panosu').action(async () => {
  const { url } = await serveUntilStopped(readSettings(process.env), WEB_BUILD);
  console.log(`Aile Panosu is ready at ${url}`);
});

program
  .command('recovery-code <email>')
  .description('make a one-time code with which a parent sets a new password')
  .action((email: string) => printRecoveryCode(readSettings(process.env).database, email));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
