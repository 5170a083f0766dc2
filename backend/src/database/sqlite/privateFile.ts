import {
  accessSync,
  closeSync,
  constants,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
} from 'node:fs';
import { dirname } from 'node:path';

/** SQLite gives its side files the mode of the main one, so other users can read none of them. */
export function ensurePrivateFile(file: string): void {
  const folder = dirname(file);
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
    // SQLite's own error would name no place.
    for (const path of [folder, file]) accessSync(path, constants.W_OK);
  } catch (cause) {
    throw new Error(`Cannot write to the folder ${folder}: ${(cause as Error).message}`, { cause });
  }
}

/** Gives a finished file its name, in a way that outlasts a power cut. */
export function moveIntoPlace(tempFile: string, file: string): void {
  renameSync(tempFile, file);
  const folder = openSync(dirname(file), 'r');
  fsyncSync(folder);
  closeSync(folder);
}
