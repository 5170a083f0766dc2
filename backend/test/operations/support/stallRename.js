// Loaded into a command's process. It stops a backup at its last step, and tells the test.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

fs.rename = () => sleep(600_000, process.send('stalled'));
syncBuiltinESMExports();
