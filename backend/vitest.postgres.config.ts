import { mergeConfig } from 'vitest/config';
import everyday from './vitest.config.ts';

if (!process.env.TEST_DATABASE_URL) throw new Error('Set TEST_DATABASE_URL, or run .ci/postgres.');

/** All of the server's tests, and those that need PostgreSQL. */
export default mergeConfig(everyday, { test: { include: ['test/**/*.{test,postgres}.ts'] } });
