export interface AppSettings {
  firebase: { apiKey: string; projectId: string; appId: string };
  functionsRegion: string;
  /** Polled during an outage, to learn when the network is back. */
  firestoreOrigin: string;
  /** The site that room and invite links point to, without a trailing slash. */
  webOrigin: string;
}

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. See .env.example.`);
  return value;
}

/** Expo inlines a variable only where its full name follows `process.env`. */
export function readSettings(): AppSettings {
  return {
    firebase: {
      apiKey: requireSetting(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    functionsRegion: requireSetting(
      'EXPO_PUBLIC_FUNCTIONS_REGION',
      process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    ),
    firestoreOrigin: 'https://firestore.googleapis.com',
    webOrigin: requireSetting('EXPO_PUBLIC_WEB_ORIGIN', process.env.EXPO_PUBLIC_WEB_ORIGIN).replace(
      /\/$/,
      '',
    ),
  };
}
