import type { ExpoConfig } from 'expo/config';

const LANGUAGES = ['en', 'ar', 'tr', 'fr', 'ur', 'bn', 'id', 'ms', 'ha'];
const LIGHT_BACKGROUND = '#FDFBF7';
const DARK_BACKGROUND = '#17130F';
const INK = '#2D2926';

function checkApiUrl(apiUrl: string | undefined): void {
  if (!apiUrl || !URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the API's https:// address, not "${apiUrl ?? ''}".`,
    );
  }
}

function loadSystemTexts(language: string): Record<string, string> {
  const { common, system } = require(`./src/i18n/locales/${language}.json`);
  return {
    CFBundleDisplayName: common.appName,
    NSPhotoLibraryAddUsageDescription: system.savePhotos,
    NSUserTrackingUsageDescription: system.tracking,
  };
}

function buildLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const ios = loadSystemTexts(language);
      return [language, { ios, android: { app_name: ios.CFBundleDisplayName } }];
    }),
  );
}

function declareData(type: string, purpose: string, isLinked: boolean, isTracking = false): object {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: isTracking,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

function buildPrivacyManifest(): object {
  const apiReasons = {
    UserDefaults: 'CA92.1',
    FileTimestamp: 'C617.1',
    DiskSpace: 'E174.1',
    SystemBootTime: '35F9.1',
  };
  const linkedTypes = [
    'UserID',
    'Name',
    'OtherUserContent',
    'SensitiveInfo',
    'PurchaseHistory',
    'CustomerSupport',
  ];
  return {
    NSPrivacyAccessedAPITypes: Object.entries(apiReasons).map(([category, reason]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: [reason],
    })),
    NSPrivacyCollectedDataTypes: [
      ...linkedTypes.map((type) => declareData(type, 'AppFunctionality', true)),
      declareData('ProductInteraction', 'Analytics', false),
      declareData('CoarseLocation', 'Analytics', false),
      declareData('DeviceID', 'Analytics', false, true),
    ],
  };
}

export default function createConfig(): ExpoConfig {
  checkApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const english = loadSystemTexts('en');

  return {
    name: 'Manhal',
    slug: 'manhal',
    scheme: 'manhal',
    version: require('./package.json').version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: buildLocales(),
    ios: {
      bundleIdentifier: 'app.manhal',
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      privacyManifests: buildPrivacyManifest(),
    },
    android: {
      package: 'app.manhal',
      // A cloud backup would take worries off the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: INK,
      },
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      ],
    },
    plugins: [
      // Mods run in reverse order, so this one sees the entitlement that expo-notifications adds.
      './plugins/withLocalNotificationsOnly',
      './plugins/withAsyncStorageSize',
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      // The app sets its own direction; the native flag would follow the phone's language.
      ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
      [
        'expo-media-library',
        {
          photosPermission: false,
          savePhotosPermission: english.NSPhotoLibraryAddUsageDescription,
          granularPermissions: [],
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: INK }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-light.png',
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-tracking-transparency',
        { userTrackingPermission: english.NSUserTrackingUsageDescription },
      ],
      ['expo-video', { supportsBackgroundPlayback: true }],
    ],
  };
}
