import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const BUNDLE = new URL('../../../../dist/server.js', import.meta.url);

/** Follows a process. `ended` gives its exit code and all that it printed. */
export function follow(child: ChildProcess) {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const ended = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    child,
    ended,
    output: () => output,
    /** The address that it prints once it serves. */
    ready: () =>
      new Promise<string>((resolve, reject) => {
        child.stdout.on('data', () => {
          const [, address] = output.match(/ready at (\S+)\s/) ?? [];
          if (address) resolve(address);
        });
        void ended.then(() => reject(new Error(`The server did not start:\n${output}`)));
      }),
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** The built command, at home in `home`, so that it reads nobody's real settings or data. */
export function launch(
  home: string,
  settings: object,
  args: string[] = [],
  { bundle = BUNDLE, ...options } = {},
) {
  const env = { HOME: home, ...settings };
  return follow(fork(bundle, args, { cwd: home, env, execArgv: [], silent: true, ...options }));
}
