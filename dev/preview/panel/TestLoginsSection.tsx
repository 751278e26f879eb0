import { TEST_LOGINS } from '../../firebase/testLogins';

export function TestLoginsSection() {
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ email, password }) => (
        <p key={email}>
          <code>{email}</code> / <code>{password}</code>
        </p>
      ))}
      <p>
        They exist on the emulators that <code>npm run dev</code> starts. A private window is a second phone.
      </p>
    </section>
  );
}
