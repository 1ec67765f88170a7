import type { Device } from '@nightjar/domain/api/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PushMessage, PushService } from '@/services/push/push-service';

const TOKEN_KEY = 'nightjar.dev.pushToken';
const DENIED_KEY = 'nightjar.dev.pushDenied';

/** Registers a made-up token, whose pushes the dev server lists at `/dev/outbox`. */
export function createLocalPush() {
  const handlers = new Set<(message: PushMessage) => void>();
  const registeredToken = () => AsyncStorage.getItem(TOKEN_KEY);

  const push: PushService = {
    requestPermission: async () =>
      (await AsyncStorage.getItem(DENIED_KEY)) === 'true' ? 'denied' : 'granted',

    async registerDevice() {
      const token = (await registeredToken()) ?? `local-${randomUUID()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      const platform = Platform.select<Device['platform']>({
        ios: 'ios',
        android: 'android',
        default: 'web',
      });
      return { token, platform };
    },

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };

  return {
    ...push,
    registeredToken,
    setDenied: (denied: boolean) => AsyncStorage.setItem(DENIED_KEY, String(denied)),
    fire: (message: PushMessage) => handlers.forEach((handler) => handler(message)),
  };
}
