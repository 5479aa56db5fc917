import { Platform } from 'react-native';

/** Where the server is. A phone build is given it; the web app is served by it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/(?:api\/?)?$/, '');

export const API_URL = `${SERVER_URL}/api`;

if (!SERVER_URL && Platform.OS !== 'web') {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the server, then build or start the app again.');
}
