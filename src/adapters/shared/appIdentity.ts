import Constants from 'expo-constants';

export const APP_VERSION = Constants.expoConfig?.version ?? '';

/** Some podcast hosts refuse the default user agents of HTTP libraries. */
export const USER_AGENT = `Farstride/${APP_VERSION}`;
