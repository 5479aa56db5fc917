const APP_ID = 'vn.merchantpayments.app';
const GREEN = '#3F6A31';
const GROUND = '#F8F9FB';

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
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, requireFullScreen: false },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    allowBackup: false,
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  locales: { vi: { ios: { NSPhotoLibraryUsageDescription: 'Chọn ảnh để gửi cho bộ phận hỗ trợ.' } } },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: GROUND }],
    ['expo-secure-store', { faceIDPermission: false }],
    // Android draws only a notification icon's outline, so the opaque app icon would be a blank square.
    ['expo-notifications', { icon: './assets/adaptive-icon.png', color: GREEN }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a picture to send to support.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};
