import { getLocales } from 'expo-localization';

export const deviceLanguageCode = (): string | null | undefined => getLocales()[0]?.languageCode;
