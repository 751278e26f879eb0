import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const TOKEN_BYTE_COUNT = 32;

export function createToken(getRandomBytes: (byteCount: number) => Uint8Array): string {
  return bytesToHex(getRandomBytes(TOKEN_BYTE_COUNT));
}

/** Tokens are compared by this hash, so the duration of a comparison reveals nothing about the token. */
export function hashToken(token: string): string {
  return bytesToHex(sha256(utf8ToBytes(token)));
}
