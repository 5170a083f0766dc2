import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { Agent, setGlobalDispatcher } from 'undici';

const IP_ADDRESS = 7;

/** A new certificate for 127.0.0.1, and the only one that `fetch` trusts from now on. */
export async function createCertificate(parent: string) {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'test' }], {
    algorithm: 'sha256',
    notBeforeDate: new Date(Date.now() - 60_000),
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS, ip: '127.0.0.1' }] }],
  });
  const folder = await mkdtemp(join(parent, 'tls-'));
  const settings = { TLS_CERT: join(folder, 'cert.pem'), TLS_KEY: join(folder, 'key.pem') };
  await writeFile(settings.TLS_CERT, cert);
  await writeFile(settings.TLS_KEY, key);
  setGlobalDispatcher(new Agent({ connect: { ca: cert } }));
  return { settings, ca: cert };
}
