// expo-localization also works out number formats, for which a browser loads its locale data before the first screen.
export const deviceLanguageCode = (): string | undefined => navigator.language.split('-')[0];
