const APP_ID = 'vn.merchantpayments.app';

module.exports = {
  name: 'Merchant Payments',
  slug: 'merchant-payments',
  scheme: 'merchant-payments',
  version: require('./package.json').version,
  // Tablets rotate and split the screen; the layout follows the window's width.
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, requireFullScreen: false },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#3F6A31' },
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 112, backgroundColor: '#F8F9FB' }],
    'expo-secure-store',
    'expo-notifications',
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    [
      'expo-image-picker',
      { photosPermission: 'Choose a picture to send to support.', microphonePermission: false },
    ],
  ],
};
