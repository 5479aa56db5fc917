/** Where the server is. A phone build is given it; the web app is served by it. */
export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/(?:api\/?)?$/, '');

export const API_URL = `${SERVER_URL}/api`;
