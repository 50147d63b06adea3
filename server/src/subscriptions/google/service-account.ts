import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { STORE_TIMEOUT_MS } from '../billing-store';

/** The fields used from a service account's JSON key file. */
export const serviceAccountSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenResponseSchema = z.object({ access_token: z.string() });

/** Exchanges a signed assertion for an OAuth access token (RFC 7523). */
export async function fetchAccessToken(account: ServiceAccount): Promise<string> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(account.private_key));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`Google's token endpoint responded with status ${response.status}.`);
  }
  return tokenResponseSchema.parse(await response.json()).access_token;
}
