import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium, test as base } from '@playwright/test';
import { findChromium } from '../../../scripts/chromium';

async function trust(home, certificateFile) {
  const store = join(home, '.pki/nssdb');
  await mkdir(store, { recursive: true });
  execFileSync('certutil', ['-d', store, '-N', '--empty-password']);
  execFileSync('certutil', ['-d', store, '-A', '-n', 'test', '-t', 'C,,', '-i', certificateFile]);
}

export const test = base.extend({
  /** Takes what has to be undone after the test, which is then done in reverse. */
  // eslint-disable-next-line no-empty-pattern -- Playwright asks for a pattern here.
  async afterwards({}, use) {
    const steps = [];
    await use((step) => steps.unshift(step));
    for (const step of steps) await step();
  },

  async folder({ afterwards }, use) {
    const folder = await mkdtemp(join(tmpdir(), 'aile-panosu-'));
    afterwards(() => rm(folder, { recursive: true, maxRetries: 5 }));
    await use(folder);
  },

  /** A whole browser with a profile of its own. It ignores no certificate error. */
  async newPhone({ folder, afterwards }, use) {
    await use(async ({ trusts, hosts = {}, ...options } = {}) => {
      const HOME = await mkdtemp(join(folder, 'phone-'));
      if (trusts) await trust(HOME, trusts);
      const rules = Object.entries(hosts).map((rule) => `MAP ${rule.join(' ')}`);
      const context = await chromium.launchPersistentContext(join(HOME, 'profile'), {
        executablePath: findChromium({ prefersWhole: true }),
        env: { HOME, PATH: process.env.PATH },
        args: [`--host-resolver-rules=${rules.join()}`],
        reducedMotion: 'reduce',
        ...options,
      });
      afterwards(() => context.close());
      return context.pages()[0];
    });
  },
});
