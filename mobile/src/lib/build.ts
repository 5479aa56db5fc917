import Constants from 'expo-constants';

/** Differs between builds of the app, whose cached replies may differ in shape. */
export const BUILD = Constants.expoConfig?.version;
