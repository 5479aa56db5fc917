const APP_ID = 'vn.merchantpayments.app';
const GREEN = '#3F6A31';
const GROUND = '#F8F9FB';

/** Why iOS may ask for each permission. */
const REASONS = {
  en: {
    NSPhotoLibraryUsageDescription: 'Choose a picture to send to support.',
    // The share sheet's "Save Image" writes to the library in the app's name.
    NSPhotoLibraryAddUsageDescription: 'Save a picture from the support chat.',
    // The app never opens the camera, but the picker links it, and the App Store then wants a reason.
    NSCameraUsageDescription: 'Take a picture to send to support.',
  },
  vi: {
    NSPhotoLibraryUsageDescription: 'Chọn ảnh để gửi cho bộ phận hỗ trợ.',
    NSPhotoLibraryAddUsageDescription: 'Lưu ảnh từ cuộc trò chuyện với bộ phận hỗ trợ.',
    NSCameraUsageDescription: 'Chụp ảnh để gửi cho bộ phận hỗ trợ.',
  },
};

module.exports = {
  name: 'Merchant Payments',
  slug: 'merchant-payments',
  scheme: 'merchant-payments',
  version: require('./package.json').version,
  // Tablets rotate and split the screen; the layout follows the window's width.
  orientation: 'default',
  // Android obeys this only with expo-system-ui installed.
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: false,
    infoPlist: { ...REASONS.en },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    allowBackup: false,
    // Libraries ask for these, for parts that the app does not use. Pictures come from the system's own picker.
    blockedPermissions: ['CAMERA', 'READ_MEDIA_IMAGES'].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  locales: { vi: { ios: REASONS.vi } },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: GROUND }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Android draws only a notification icon's outline, so the opaque app icon would be a blank square.
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: GREEN }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    ['expo-image-picker', { microphonePermission: false }],
    // An app that is built with the iOS 27 SDK is stopped at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: false }],
  ],
};
