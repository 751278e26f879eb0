export interface TestLogin {
  readonly email: string;
  readonly password: string;
}

/** The accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS: readonly TestLogin[] = [
  { email: 'amira@example.com', password: 'peekmark-dev' },
  { email: 'ben@example.com', password: 'peekmark-dev' },
];
