import { createHash } from 'node:crypto';

/** Returns the value that names `uid` as the buyer in a store's records. Apple needs a UUID, and Google a one-way hash. */
export function getAccountToken(uid: string): string {
  const hex = createHash('sha256').update(uid).digest('hex');
  return [hex.slice(0, 8), hex.slice(8, 12), hex.slice(12, 16), hex.slice(16, 20), hex.slice(20, 32)].join('-');
}
