// For an install from a git address, npm packs a temporary clone, which has to be built first.
import { execSync } from 'node:child_process';
import { lstatSync, readdirSync, realpathSync, renameSync, unlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

/**
 * With `--global`, npm links the clone over the folder that it is installing into, and then deletes
 * the clone. This puts back the folder, which it has set aside under a hidden name.
 */
function undoGlobalLink() {
  const modules = join(process.env.npm_config_global_prefix, 'lib', 'node_modules');
  const link = join(modules, 'aile-panosu');
  const isLink = lstatSync(link, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(link) !== process.cwd()) return;
  const setAside = readdirSync(modules).find((name) => name.startsWith('.aile-panosu-'));
  unlinkSync(link);
  renameSync(join(modules, setAside), link);
}

if (basename(process.cwd()).startsWith('git-clone')) {
  if (process.env.npm_config_global) undoGlobalLink();
  const env = {
    ...process.env,
    // The outer install's flags would be inherited, and a project's install refuses them.
    npm_config_global: 'false',
    npm_config_allow_scripts: '',
    // Building needs no native module, so none is compiled.
    npm_config_ignore_scripts: 'true',
  };
  execSync('node scripts/install.js && npm run build', { stdio: 'inherit', env });
}
