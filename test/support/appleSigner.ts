import 'reflect-metadata';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import {CompactSign} from 'jose';

const ES256 = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const AUTHORITY = new BasicConstraintsExtension(true, undefined, true);
const marker = (oid: string) => new Extension(oid, false, Uint8Array.of(5, 0));

const issue = async (name: string, extensions: Extension[], issuer?: any) => {
  const keys = await crypto.subtle.generateKey(ES256, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2200-01-01'),
    signingAlgorithm: ES256,
    publicKey: keys.publicKey,
    signingKey: issuer?.key ?? keys.privateKey,
    extensions,
  });
  return {name, key: keys.privateKey, der: Buffer.from(certificate.rawData)};
};

/** Signs as the App Store does, under a root made for the occasion. */
export const createAppleSigner = async () => {
  const root = await issue('CN=Test root', [AUTHORITY]);
  const middle = await issue(
    'CN=Test authority',
    [AUTHORITY, marker('1.2.840.113635.100.6.2.1')],
    root,
  );
  const leaf = await issue(
    'CN=Test store',
    [marker('1.2.840.113635.100.6.11.1')],
    middle,
  );
  const x5c = [leaf, middle, root].map(({der}) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.key),
  };
};
