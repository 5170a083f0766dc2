import { spawnSync } from 'node:child_process';

/** Expo's commands then ask no outside host for anything and read no developer's `.env`. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };

/** Says what comes next and runs it. A command that fails ends the script. */
export function runStep(title: string, command: string, environment: NodeJS.ProcessEnv = {}): void {
  console.log(`\n${title}`);
  const env = { ...process.env, ...QUIET_EXPO, ...environment };
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit', env });
  if (status !== 0) process.exit(status ?? 1);
}
