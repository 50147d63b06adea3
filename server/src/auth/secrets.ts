import { createHash, randomBytes } from 'node:crypto';

export function generateToken(byteCount: number): string {
  return randomBytes(byteCount).toString('base64url');
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
