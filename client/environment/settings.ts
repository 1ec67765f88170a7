import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { checkApiUrl } from './api-url';

const pageOrigin = Platform.OS === 'web' ? window.location.origin : undefined;

export const apiUrl = checkApiUrl(process.env.EXPO_PUBLIC_API_URL || pageOrigin, {
  release: !__DEV__,
});

export const appVersion = Constants.expoConfig?.version ?? '';

export const bugsnag = {
  apiKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY,
  url: process.env.EXPO_PUBLIC_BUGSNAG_URL || 'https://notify.bugsnag.com',
  appVersion,
};
