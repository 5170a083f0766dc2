// Loaded into a command's process. Root may write anywhere, so it goes on as another user.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { mkdirSync } = fs;
// Not at once, since that user may not be able to read the program.
fs.mkdirSync = (...parts) => {
  if (process.getuid() === 0) process.setuid('nobody');
  return mkdirSync(...parts);
};
syncBuiltinESMExports();
