import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'dotenv';
import {
  isSettingName,
  readSettings,
  USER_FOLDERS,
  type ServingMode,
  type Settings,
} from '../config/settings';

/** In a fixed place: a file in the current folder would make the data depend on where one stands. */
export const SETTINGS_FILE = join(USER_FOLDERS.config, 'settings.env');

export function readOperatorSettings(mode?: ServingMode): Settings {
  if (existsSync('.env')) {
    console.error(`The .env in this folder is not read. Settings belong in ${SETTINGS_FILE}.`);
  }
  const stored = existsSync(SETTINGS_FILE) ? parse(readFileSync(SETTINGS_FILE)) : {};
  // Passed over, a misspelt DATABASE_URL would start the server on an empty SQLite file.
  const unknown = Object.keys(stored).filter((name) => !isSettingName(name));
  if (unknown.length > 0) {
    throw new Error(`${SETTINGS_FILE} has unknown settings: ${unknown.join(', ')}. See --help.`);
  }
  const given = Object.entries(process.env).filter(([, value]) => value?.trim());
  return readSettings({ ...stored, ...Object.fromEntries(given) }, mode);
}
