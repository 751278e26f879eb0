import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

export interface Credentials {
  readonly email: string;
  readonly password: string;
}

export type CredentialFailure = 'missingEmail' | 'invalidEmail' | 'missingPassword' | 'shortPassword';

/** Returns why `value` is not acceptable, or `null` if it is. */
export type CredentialValidator = (value: string) => CredentialFailure | null;

const emailSchema = z.email();

/** Keyboards add a space after a suggestion, and text copied from right-to-left apps carries direction marks. */
export function normalizeEmail(email: string): string {
  return email
    .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .trim()
    .toLowerCase();
}

export function validateEmail(email: string): CredentialFailure | null {
  if (email === '') {
    return 'missingEmail';
  }
  return emailSchema.safeParse(email).success ? null : 'invalidEmail';
}

/** Applies no minimum length, since the reset page may have accepted a shorter `password`. */
export function validateCurrentPassword(password: string): CredentialFailure | null {
  return password === '' ? 'missingPassword' : null;
}

export function validateNewPassword(password: string): CredentialFailure | null {
  return password.length < MIN_PASSWORD_LENGTH ? 'shortPassword' : null;
}
