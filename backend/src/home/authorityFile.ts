import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ensurePrivateFile } from '../database/sqlite/privateFile';
import { createAuthority, type Authority } from './certificates';

function parseAuthority(text: string): Authority {
  const [root = '', issuer = '', issuerKey = ''] = text.split(/(?=-----BEGIN )/);
  const issuerCertificate = new X509Certificate(issuer);
  const isWhole =
    issuerCertificate.verify(new X509Certificate(root).publicKey) &&
    issuerCertificate.checkPrivateKey(createPrivateKey(issuerKey));
  if (!isWhole) throw new Error('Its parts do not belong together.');
  return { root, issuer, issuerKey };
}

/** Makes the authority at the first start. A damaged one is not replaced, since phones trust it. */
export async function loadAuthority(dataDir: string): Promise<Authority> {
  const file = join(dataDir, 'home-authority.pem');
  ensurePrivateFile(file);
  if (statSync(file).size === 0) {
    const { root, issuer, issuerKey } = await createAuthority();
    writeFileSync(file, [root, issuer, issuerKey].join('\n'), { flush: true });
  }
  try {
    return parseAuthority(readFileSync(file, 'utf8'));
  } catch (cause) {
    throw new Error(
      `${file} is damaged. Put back a copy of it, or delete it and have each phone trust the new certificate.`,
      { cause },
    );
  }
}
