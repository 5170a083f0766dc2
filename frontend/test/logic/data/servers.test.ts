import { describe, expect, onTestFinished, test, vi } from 'vitest';
import formatOne from './fixtures/phone-format-1.json';
import { startTestServer } from '../../../../backend/test/support/testServer';
import {
  familyWithPhone,
  newFamily,
  newPhone,
  passSeconds,
  server,
  serverBalance,
  settle,
  setUpWorld,
} from './support/world';

setUpWorld();

const FOR_ANY_SERVER = { builtInAddress: '' };

async function startOtherServer() {
  const other = await startTestServer();
  onTestFinished(() => vi.useRealTimers() && other.close());
  return other.url;
}

describe('a token goes only to the server that issued it', () => {
  test('a build for any server keeps its choice, signed in and out', async () => {
    const { founder } = await newFamily();
    const phone = await newPhone(FOR_ANY_SERVER);
    expect(await phone.app.chooseServer(server.url)).toBeNull();
    await (await phone.start()).signInAs(founder);
    await phone.start();
    await settle();
    expect(phone.view().children).toHaveLength(1);
  });

  test('no choice moves a signed-in app', async () => {
    const { phone } = await familyWithPhone();
    await Object.assign(phone, FOR_ANY_SERVER).start();
    await phone.app.chooseServer(await startOtherServer());
    await phone.setInFront(true);
    expect([...phone.wire.gotToken]).toEqual([server.url]);
  });

  test('a sign-in that is answered after a change of server is dropped', async () => {
    const { founder } = await newFamily();
    const phone = await newPhone(FOR_ANY_SERVER);
    await phone.app.chooseServer(server.url);
    const answer = phone.wire.holdNextReply('POST /auth/login');
    const signingIn = phone.signInAs(founder);
    await phone.app.chooseServer(await startOtherServer());
    answer();
    await expect(signingIn).rejects.toMatchObject({ code: 'offline' });
    expect([phone.parent(), ...phone.wire.gotToken]).toEqual([null]);
  });

  test('a build for another server starts signed out, and the unsent mark waits', async () => {
    const { phone, founder, teeth } = await familyWithPhone();
    await phone.setNetwork(false);
    phone.mark(teeth);
    await settle();
    Object.assign(phone, { builtInAddress: await startOtherServer(), hasNetwork: true });
    await phone.start();
    await passSeconds(11);
    expect([phone.parent(), ...phone.wire.gotToken, ...phone.keychain]).toEqual([null]);

    phone.builtInAddress = server.url;
    await (await phone.start()).signInAs(founder);
    expect(await serverBalance(founder)).toBe(10);
  });

  test.each([
    ['once a build with its address has opened it', true, 'founder'],
    ['and not before, since it names no server', false, undefined],
  ])('a build for any server takes a sign-in of format 1 %s', async (_, wasOpened, role) => {
    const [disk, keychain] = [formatOne.disk, formatOne.keychain].map(
      (it) => new Map(Object.entries(it)),
    );
    const stored = { disk, keychain, hasNetwork: false };
    if (wasOpened) (await newPhone(stored)).kill();
    const phone = await newPhone({ ...stored, ...FOR_ANY_SERVER });
    expect(phone.parent()?.role).toBe(role);
    expect(phone.storedKeys('aile.mark.')).toHaveLength(4);
  });
});

test.each([
  ['https://192.168.1.20:8443', 'aile-panosu.local', 'FAMILY-ABCD2345'],
  ['https://baska.example', 'pano.example', null],
])('an invitation from %s, after the choice of %s, is %s', async (named, typed, code) => {
  const { app, wire } = await newPhone(FOR_ANY_SERVER);
  app.useInvitationStore.setState({ code: 'FAMILY-ABCD2345', server: named });
  wire.answerNext('GET /about', 200, { ok: true, data: { operator: {} } });
  expect(await app.chooseServer(typed)).toBeNull();
  expect(app.useInvitationStore.getState().code).toBe(code);
});

describe('a failed check of an address names its cause', () => {
  const failWith = (responseText, code) => () =>
    Promise.reject({ isAxiosError: true, code, request: { responseText } });
  const answerWith = (status, data) => () => ({ status, data, headers: {} });
  const UNTRUSTED =
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.';

  test.each([
    ['pano.example', failWith('Unable to resolve host "pano.example"'), /bulunamadı. Yazımı/],
    [
      'aile-panosu.local',
      failWith('A server with the specified hostname could not be found.'),
      /bulunamadı.*Wi-Fi/,
    ],
    ['pano.example', failWith('Bu sunucunun sertifikası geçersiz.'), /şifreli bağlantı kurulamadı/],
    ['192.168.1.20', failWith(UNTRUSTED), /henüz güvenmiyor/],
    ['192.168.1.20', failWith('Failed to connect to /192.168.1.20:8443'), /Yerel Ağ/],
    ['pano.example', failWith('', 'ETIMEDOUT'), /zamanında yanıt vermedi/],
    ['pano.example', answerWith(200, '<html>'), /Aile Panosu sunucusu yok/],
    ['pano.example', answerWith(200, { ok: true }), /Aile Panosu sunucusu yok/],
    ['pano.example', answerWith(502, ''), /şu anda çalışmıyor/],
    ['family-abcd2345', failWith(''), /Bu bir davet kodu/],
    ['ayse@example.com', failWith(''), /gibi yazın/],
  ])('at %s: case %#', async (typed, reply, words) => {
    const phone = await newPhone(FOR_ANY_SERVER);
    phone.wire.onNext('GET /about', reply);
    expect(await phone.app.chooseServer(typed)).toMatch(words);
    expect(phone.storedKeys('aile.server')).toEqual([]);
  });

  test('a release build does not call an address without HTTPS', async () => {
    const phone = await newPhone(FOR_ANY_SERVER);
    vi.stubGlobal('__DEV__', false);
    onTestFinished(() => vi.stubGlobal('__DEV__', true));
    expect(await phone.app.chooseServer(server.url)).toMatch(/şifreli değildir/);
    expect(phone.wire.calls).toEqual([]);
  });
});
