import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { version } from '../../package.json';
import { backUp } from './commands/backup';
import { describeDatabase } from './commands/databaseAccess';
import { readOperatorSettings, SETTINGS_FILE } from './commands/operatorSettings';
import { printRecoveryCode } from './commands/recoveryCode';
import { restoreBackup } from './commands/restore';
import { runCommand } from './commands/runCommand';
import { serveUntilStopped } from './commands/serve';
import { describeSettings } from './config/settings';

/** This file runs as the bundle `dist/server.js`, which has the web build beside it. */
const WEB_BUILD = fileURLToPath(new URL('./web', import.meta.url));

const SETTINGS_HEADING = `\nSettings, from the environment or else from ${SETTINGS_FILE}:`;

const program = new Command('aile-panosu')
  .description('With no command, serves the API and the web app.')
  .version(version)
  .addHelpText('after', [SETTINGS_HEADING, ...describeSettings()].join('\n  '))
  .showHelpAfterError()
  .helpCommand(true)
  .usage('[options] [command]')
  .argument('[words...]')
  .action(async ([unknown]: string[], _options, command: Command) => {
    if (unknown) command.error(`error: unknown command '${unknown}'`);
    const settings = readOperatorSettings();
    const { url } = await serveUntilStopped(settings, WEB_BUILD);
    console.log(`The data is in ${describeDatabase(settings.database)}`);
    console.log(`Aile Panosu is ready at ${url}`);
  });

program
  .command('home')
  .description("serve the home network's phones over HTTPS, with no domain")
  .action(async () => {
    // Its libraries would cost every other command time and memory.
    const { serveHome } = await import('./commands/home');
    await serveHome(readOperatorSettings('home'), WEB_BUILD);
  });

program
  .command('backup <file>')
  .description('copy all data to a new file; the server may be running')
  .action((file: string) => backUp(readOperatorSettings('none').database, file));

program
  .command('restore <file>')
  .description('replace all data with a backup; stop the server first')
  .action((file: string) => restoreBackup(readOperatorSettings('none'), file));

program
  .command('recovery-code <email>')
  .description('make a one-time code for a forgotten password')
  .action((email: string) => printRecoveryCode(readOperatorSettings('none').database, email));

await runCommand(() => program.parseAsync());
