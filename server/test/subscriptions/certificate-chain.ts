import { KeyObject, webcrypto, X509Certificate } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';
import { INTERMEDIATE_EXTENSION_OID, LEAF_EXTENSION_OID } from '../../src/subscriptions/apple/verify-signed-payload';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  name: string;
  privateKey: webcrypto.CryptoKey;
  certificate: X509Certificate;
}

interface CertificateOptions {
  isAuthority?: boolean;
  extensionOid?: string;
  notAfter?: Date;
}

export interface CertificateChain {
  root: Issuer;
  signPayload(payload: object): Promise<string>;
}

async function createCertificate(name: string, issuer: Issuer | null, options: CertificateOptions): Promise<Issuer> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const markerExtensions = options.extensionOid ? [new Extension(options.extensionOid, false, ASN1_NULL)] : [];
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: `CN=${issuer?.name ?? name}`,
      notBefore: new Date('2020-01-01'),
      notAfter: options.notAfter ?? new Date('2100-01-01'),
      publicKey,
      signingKey: issuer?.privateKey ?? privateKey,
      signingAlgorithm: ALGORITHM,
      extensions: [new BasicConstraintsExtension(options.isAuthority ?? false), ...markerExtensions],
    },
    webcrypto,
  );
  return { name, privateKey, certificate: new X509Certificate(certificate.toString('pem')) };
}

/** Generates a chain shaped like the App Store's. Each override introduces a defect or reuses a root. */
export async function createCertificateChain(
  overrides: { root?: Issuer; intermediate?: CertificateOptions; leaf?: CertificateOptions } = {},
): Promise<CertificateChain> {
  const root = overrides.root ?? (await createCertificate('Root', null, { isAuthority: true }));
  const intermediate = await createCertificate('Intermediate', root, {
    isAuthority: true,
    extensionOid: INTERMEDIATE_EXTENSION_OID,
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('Leaf', intermediate, { extensionOid: LEAF_EXTENSION_OID, ...overrides.leaf });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.raw.toString('base64'));
  return {
    root,
    signPayload: payload =>
      new CompactSign(new TextEncoder().encode(JSON.stringify({ signedDate: Date.now(), ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(KeyObject.from(leaf.privateKey)),
  };
}
