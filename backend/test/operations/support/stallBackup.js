// Loaded into a command's process. It holds a backup up once its copy has begun, and tells the test.
import { readdirSync } from 'node:fs';
import { dirname } from 'node:path';

const { setImmediate: goOn } = globalThis;
const hasBegun = () =>
  readdirSync(dirname(process.argv.at(-1)), { recursive: true }).some((name) =>
    name.endsWith('copy.sqlite'),
  );

globalThis.setImmediate = (...parts) =>
  hasBegun() ? setTimeout(() => {}, 600_000, process.send('stalled')) : goOn(...parts);
