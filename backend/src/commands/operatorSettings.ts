import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'dotenv';
import { readSettings, USER_FOLDERS, type Settings } from '../config/settings';

/** In a fixed place: a file in the current folder would make the data depend on where one stands. */
export const SETTINGS_FILE = join(USER_FOLDERS.config, 'settings.env');

export function readOperatorSettings(): Settings {
  if (existsSync('.env')) {
    console.error(`The .env in this folder is not read. Settings belong in ${SETTINGS_FILE}.`);
  }
  const stored = existsSync(SETTINGS_FILE) ? parse(readFileSync(SETTINGS_FILE)) : {};
  return readSettings({ ...stored, ...process.env });
}
