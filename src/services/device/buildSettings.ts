import type { FirebaseOptions } from 'firebase/app';
import type { NativeConfig } from 'react-native-config';

export interface BuildSettings {
  readonly firebaseOptions: FirebaseOptions | null;
  readonly sentryDsn: string | null;
  readonly supportEmail: string | null;
}

/** Parses the `variables` that `.env.example` documents. An empty value counts as unset. */
export function parseBuildSettings(variables: NativeConfig): BuildSettings {
  const { FIREBASE_PROJECT_ID: projectId, FIREBASE_API_KEY: apiKey } = variables;
  if (Boolean(projectId) !== Boolean(apiKey)) {
    throw new Error('.env must set both FIREBASE_PROJECT_ID and FIREBASE_API_KEY, or neither');
  }
  return {
    firebaseOptions: projectId ? { projectId, apiKey } : null,
    sentryDsn: variables.SENTRY_DSN || null,
    supportEmail: variables.SUPPORT_EMAIL || null,
  };
}
