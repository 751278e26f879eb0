import {
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
  validateCurrentPassword,
  validateEmail,
  validateNewPassword,
} from './credentials';

test.each([' amira@example.com ', 'Amira@Example.com', '\u202Aamira@example.com\u202C\u200F'])(
  'normalizes %j to the plain address',
  email => {
    expect(normalizeEmail(email)).toBe('amira@example.com');
  },
);

test.each(['amira+books@example.com', "o'neil@mail.example.co.uk"])('accepts the address %s', email => {
  expect(validateEmail(email)).toBeNull();
});

test.each(['amira', 'amira@example', 'amira @example.com', 'amira@example,com'])('refuses the address %s', email => {
  expect(validateEmail(email)).toBe('invalidEmail');
});

test('a new password needs the minimum length', () => {
  expect(validateNewPassword('x'.repeat(MIN_PASSWORD_LENGTH - 1))).toBe('shortPassword');
  expect(validateNewPassword('x'.repeat(MIN_PASSWORD_LENGTH))).toBeNull();
});

test('a current password may be shorter than a new one', () => {
  expect(validateCurrentPassword('x')).toBeNull();
});
