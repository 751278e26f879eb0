import { parseBuildSettings } from './buildSettings';

test('empty values count as unset', () => {
  const settings = parseBuildSettings({
    FIREBASE_PROJECT_ID: '',
    FIREBASE_API_KEY: '',
    SENTRY_DSN: '',
    SUPPORT_EMAIL: '',
  });

  expect(settings).toEqual({ firebaseOptions: null, sentryDsn: null, supportEmail: null });
});

test('reads every variable', () => {
  const settings = parseBuildSettings({
    FIREBASE_PROJECT_ID: 'demo-a',
    FIREBASE_API_KEY: 'key',
    SENTRY_DSN: 'dsn',
    SUPPORT_EMAIL: 'help@example.com',
  });

  expect(settings).toEqual({
    firebaseOptions: { projectId: 'demo-a', apiKey: 'key' },
    sentryDsn: 'dsn',
    supportEmail: 'help@example.com',
  });
});

test('incomplete Firebase settings throw an error that names the variables', () => {
  expect(() => parseBuildSettings({ FIREBASE_PROJECT_ID: 'demo-a' })).toThrow('FIREBASE_API_KEY');
});
