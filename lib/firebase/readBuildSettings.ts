// The Firebase project and its Google client IDs, from the environment of the build.

export function readBuildSettings() {
  // Expo inlines a variable only where its full name is written out.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '',
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID ?? '',
    EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '',
  }
  const missingNames = Object.entries(variables)
    .filter(([, value]) => value === '')
    .map(([name]) => name)
  if (missingNames.length > 0) {
    throw new Error(
      `Missing environment variables: ${missingNames.join(', ')}. ` +
        'Copy .env.example to .env, set them, run `npx expo prebuild --clean` and build again.',
    )
  }
  return {
    firebaseConfig: {
      apiKey: variables.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: variables.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: variables.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    googleClientIds: {
      webClientId: variables.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: variables.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    },
  }
}
