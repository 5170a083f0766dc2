import 'reflect-metadata';
import { createPrivateKey, KeyObject, randomBytes, webcrypto } from 'node:crypto';
import { HOME_HOST } from '@aile-panosu/core';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1 from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { DAY_MS } from '../utils/clock';
import { PRIVATE_RANGES } from './addresses';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Not counted from now: a small computer may first start with its clock unset. */
const AUTHORITY_LIFE = { notBefore: new Date('2025-01-01'), notAfter: new Date('2049-12-31') };
/** For a phone whose clock is behind. */
const BACKDATED_DAYS = 7;
const SERVER_LIFE_DAYS = 90;

/** As PEM. Phones trust the root, whose key is never stored. The issuer signs for this server only. */
export interface Authority {
  root: string;
  issuer: string;
  issuerKey: string;
}

export interface ServerCertificate {
  cert: string;
  key: string;
}

const { subtle } = webcrypto;

const generateKeys = (): Promise<webcrypto.CryptoKeyPair> =>
  subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

const pemOf = (key: webcrypto.CryptoKey): string =>
  KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const SERVERS_ONLY = new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]);

/** A kind of name that is not listed would be free, hence the e-mail domain that cannot exist. */
const PERMITTED_NAMES = [
  { dNSName: HOME_HOST },
  { rfc822Name: 'invalid' },
  ...PRIVATE_RANGES.map(({ network, prefix }) => ({ iPAddress: `${network}/${prefix}` })),
].map((name) => new asn1.GeneralSubtree({ base: new asn1.GeneralName(name) }));

const HOME_ONLY = new x509.Extension(
  asn1.id_ce_nameConstraints,
  true,
  AsnConvert.serialize(
    new asn1.NameConstraints({ permittedSubtrees: new asn1.GeneralSubtrees(PERMITTED_NAMES) }),
  ),
);

async function authorityExtensions(
  publicKey: webcrypto.CryptoKey,
  levelsBelow: number,
): Promise<x509.Extension[]> {
  return [
    new x509.BasicConstraintsExtension(true, levelsBelow, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
    SERVERS_ONLY,
    HOME_ONLY,
    await x509.SubjectKeyIdentifierExtension.create(publicKey),
  ];
}

/** Two levels, since Android passes over the constraints of a root itself. */
export async function createAuthority(): Promise<Authority> {
  const [rootKeys, issuerKeys] = await Promise.all([generateKeys(), generateKeys()]);
  // A phone that knows two servers must be able to tell them apart.
  const name = `CN=Aile Panosu ${randomBytes(3).toString('hex').toUpperCase()}`;
  const root = await x509.X509CertificateGenerator.createSelfSigned({
    ...AUTHORITY_LIFE,
    name,
    keys: rootKeys,
    signingAlgorithm: ALGORITHM,
    extensions: await authorityExtensions(rootKeys.publicKey, 1),
  });
  const issuer = await x509.X509CertificateGenerator.create({
    ...AUTHORITY_LIFE,
    subject: `${name} sunucusu`,
    issuer: root.subjectName,
    publicKey: issuerKeys.publicKey,
    signingKey: rootKeys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      ...(await authorityExtensions(issuerKeys.publicKey, 0)),
      await x509.AuthorityKeyIdentifierExtension.create(rootKeys.publicKey),
    ],
  });
  return {
    root: root.toString(),
    issuer: issuer.toString(),
    issuerKey: pemOf(issuerKeys.privateKey),
  };
}

export async function issueCertificate(
  authority: Authority,
  host: string,
  addresses: string[],
): Promise<ServerCertificate> {
  const issuer = new x509.X509Certificate(authority.issuer);
  const issuerKey = createPrivateKey(authority.issuerKey).export({ type: 'pkcs8', format: 'der' });
  const { publicKey, privateKey } = await generateKeys();
  const certificate = await x509.X509CertificateGenerator.create({
    notBefore: new Date(Date.now() - BACKDATED_DAYS * DAY_MS),
    notAfter: new Date(Date.now() + SERVER_LIFE_DAYS * DAY_MS),
    subject: `CN=${host}`,
    issuer: issuer.subjectName,
    publicKey,
    signingKey: await subtle.importKey('pkcs8', issuerKey, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      SERVERS_ONLY,
      new x509.SubjectAlternativeNameExtension([
        { type: 'dns', value: host },
        ...addresses.map((value) => ({ type: 'ip', value }) as const),
      ]),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return { cert: `${certificate.toString()}\n${authority.issuer}`, key: pemOf(privateKey) };
}
