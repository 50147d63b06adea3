import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { InvalidReceiptError } from '../billing-store';

export const LEAF_EXTENSION_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_EXTENSION_OID = '1.2.840.113635.100.6.2.1';

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function hasExtension(certificate: X509Certificate, oid: string): boolean {
  return new ParsedCertificate(certificate.toString()).getExtension(oid) !== null;
}

function isValidAt(certificate: X509Certificate, date: Date): boolean {
  return new Date(certificate.validFrom) <= date && date <= new Date(certificate.validTo);
}

async function verifyChainAndSignature(jws: string, trustedRoot: X509Certificate): Promise<unknown> {
  const chain = (decodeProtectedHeader(jws).x5c ?? []).map(der => new X509Certificate(Buffer.from(der, 'base64')));
  // The third certificate is the sender's claim of the root. Only `trustedRoot` counts.
  const [leaf, intermediate] = chain;
  if (chain.length !== 3 || !leaf || !intermediate) {
    throw new Error(`x5c holds ${chain.length} certificates instead of 3.`);
  }
  if (!isIssuedBy(intermediate, trustedRoot) || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to the trusted root.');
  }
  if (!hasExtension(leaf, LEAF_EXTENSION_OID) || !hasExtension(intermediate, INTERMEDIATE_EXTENSION_OID)) {
    throw new Error("x5c lacks the App Store's certificate extensions.");
  }

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const claims: { signedDate: number } = JSON.parse(Buffer.from(payload).toString());
  if (![leaf, intermediate, trustedRoot].every(certificate => isValidAt(certificate, new Date(claims.signedDate)))) {
    throw new Error('A certificate was not valid at signedDate.');
  }
  return claims;
}

/** Returns the payload of a JWS that the App Store signed. */
export async function verifySignedPayload(jws: string, trustedRoot: X509Certificate): Promise<unknown> {
  try {
    return await verifyChainAndSignature(jws, trustedRoot);
  } catch (error) {
    throw new InvalidReceiptError('The App Store signature is not valid.', { cause: error });
  }
}
