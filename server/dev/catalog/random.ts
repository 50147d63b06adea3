import { crc32 } from 'node:zlib';

/** Returns a number in [0, 1) that depends only on `keys`, so adding a food changes no other product. */
export function getRandom(...keys: string[]): number {
  const hash = crc32(keys.join('/'));
  // CRC-32 is linear, so similar keys need a multiplicative mix to be independent.
  return (Math.imul(hash ^ (hash >>> 15), 0x85ebca6b) >>> 0) / 2 ** 32;
}

export function pickRandom(values: readonly string[], ...keys: string[]): string {
  return values[Math.floor(getRandom(...keys) * values.length)] ?? '';
}
