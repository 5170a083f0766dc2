import { concurrently } from 'concurrently';
import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Expo's commands then ask no outside host for anything and read no developer's `.env`. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Further workers save a few seconds, but take a third more work in all. */
export const EXPO_EXPORT = 'npm exec --workspace frontend -- expo export --max-workers 1';

/** Says what comes next and runs it. A command that fails ends the script. */
export function runStep(title: string, command: string, environment: NodeJS.ProcessEnv = {}): void {
  console.log(`\n${title}`);
  const env = { ...process.env, ...QUIET_EXPO, ...environment };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}

/** Starts the commands in order, a few at a time. Each runs to its end, and any failure counts. */
export async function runSideBySide(commands: Record<string, string>): Promise<void> {
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env: QUIET_EXPO })),
    // Most of them start workers of their own.
    { maxProcesses: Math.max(2, availableParallelism() - 1), timings: true },
  );
  // The library counts an interrupted command as one that passed.
  process.once('SIGINT', () => (process.exitCode = 130));
  await result.catch(() => (process.exitCode = 1));
}
