import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

async function loadBuild({ address = '', page = null, isRelease = true }) {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_API_URL', address);
  vi.stubEnv('no_proxy', '127.0.0.1');
  vi.stubGlobal('__DEV__', !isRelease);
  vi.doMock('../../../src/config/pageOrigin', () => ({ pageOrigin: page }));
  const server = await import('../../../src/config/server');
  (await import('../../../src/api/client')).configureClient({
    serverAddress: () => server.builtInAddress,
    hasNetwork: () => true,
    onContact() {},
  });
  return {
    ...server,
    ...(await import('../../../src/api/account')),
  };
}

/** Takes calls and never answers. */
async function startSilentServer() {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, address: `http://127.0.0.1:${server.address().port}` };
}

test.each([
  [{}, false],
  [{ address: 'https://pano.example' }, true],
  [{ address: 'http://pano.example' }, false],
  [{ address: 'pano.example' }, false],
  [{ address: 'http://localhost:3000' }, false],
  [{ address: 'http://192.168.1.20:3000', isRelease: false }, true],
  [{ page: 'https://pano.example' }, true],
  [{ page: 'http://localhost:3000' }, true],
  [{ page: 'http://127.0.0.1:3000' }, true],
  [{ page: 'http://[::1]:3000' }, true],
  [{ page: 'http://localhost.pano.example' }, false],
  [{ page: 'http://192.168.1.20:3000' }, false],
  [{ page: 'http://localhost:3000', address: 'http://pano.example' }, false],
])('the build %j may call its address: %s', async (build, isSafe) => {
  const { builtInAddress, isSafeAddress } = await loadBuild(build);
  expect(isSafeAddress(builtInAddress)).toBe(isSafe);
});

test('spaces and a closing slash in the address do no harm', async () => {
  const { builtInAddress } = await loadBuild({ address: ' https://pano.example/ ' });
  expect(builtInAddress).toBe('https://pano.example');
});

test('a release build sends nothing to an address that is not https', async () => {
  const { server, address } = await startSilentServer();
  const onConnection = vi.fn((socket) => socket.destroy());
  server.on('connection', onConnection);
  const { postSignIn } = await loadBuild({ address });
  await expect(postSignIn('a@example.com', 'şifre')).rejects.toMatchObject({ code: 'offline' });
  expect(onConnection).not.toHaveBeenCalled();
});

test('a call that gets no answer times out after 15 s', async () => {
  const { server, address } = await startSilentServer();
  const { getAbout } = await loadBuild({ address, isRelease: false });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const onFailure = vi.fn();
  const call = getAbout().catch(onFailure);
  await once(server, 'request');
  await vi.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await call;
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});
