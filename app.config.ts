// The native configuration. `npm run check:prebuild` checks the permissions that it produces.

// Lets this file import other TypeScript files.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import englishStrings from './assets/locales/en.json'
import { BLOCKED_PERMISSIONS } from './config/blockedPermissions'
import { readBuildSettings } from './lib/firebase/readBuildSettings'
import { colors } from './lib/theme/tokens'
import { version } from './package.json'

const APPLICATION_ID = 'app.tillbook'

/** The Expo commands that bundle a native build. Gradle and Xcode run `export:embed`. */
const NATIVE_BUILD_COMMANDS = ['run:android', 'run:ios', 'export:embed']

const isNativeReleaseBuild =
  process.env.NODE_ENV === 'production' &&
  NATIVE_BUILD_COMMANDS.some((command) => process.argv.includes(command))

// Throws if a variable is missing, so that the build fails instead of the installed app.
if (isNativeReleaseBuild) readBuildSettings()

/** Google's iOS SDK returns to the app by the reversed client ID. A development build needs none. */
function getGoogleUrlScheme(): string {
  const clientId =
    process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'unset.apps.googleusercontent.com'
  return clientId.split('.').reverse().join('.')
}

const config: ExpoConfig = {
  name: 'Tillbook',
  slug: 'tillbook',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', vi: './assets/locales/vi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.primary,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins: [
    // Plugins modify a native file in reverse order, so this one runs after expo-notifications.
    './config/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.success }],
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: colors.card },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: colors.primary } } } },
    ],
    ['react-native-ble-plx', { neverForLocation: true }],
    ['react-native-nitro-google-signin', { iosUrlScheme: getGoogleUrlScheme() }],
  ],
}

export default config
