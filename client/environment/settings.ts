import { Platform } from 'react-native';
import { checkApiUrl } from './api-url';

const pageOrigin = Platform.OS === 'web' ? window.location.origin : undefined;

export const apiUrl = checkApiUrl(process.env.EXPO_PUBLIC_API_URL || pageOrigin, {
  release: !__DEV__,
});
