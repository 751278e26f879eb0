import { parseBuildSettings } from './buildSettings';

test('empty values count as unset', () => {
  const settings = parseBuildSettings({ FIREBASE_PROJECT_ID: '', FIREBASE_API_KEY: '', SENTRY_DSN: '' });

  expect(settings).toEqual({ firebaseOptions: null, sentryDsn: null });
});

test('reads the Firebase project and the Sentry DSN', () => {
  const settings = parseBuildSettings({ FIREBASE_PROJECT_ID: 'demo-a', FIREBASE_API_KEY: 'key', SENTRY_DSN: 'dsn' });

  expect(settings).toEqual({ firebaseOptions: { projectId: 'demo-a', apiKey: 'key' }, sentryDsn: 'dsn' });
});

test('incomplete Firebase settings throw an error that names the variables', () => {
  expect(() => parseBuildSettings({ FIREBASE_PROJECT_ID: 'demo-a' })).toThrow('FIREBASE_API_KEY');
});
