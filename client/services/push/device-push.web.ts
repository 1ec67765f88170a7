import type { PushService } from './push-service';

/** The relay reaches only phones. A member with no phone signed in is reminded by email. */
export const createDevicePush = (): PushService => ({
  requestPermission: () => Promise.resolve('unavailable'),
  registerDevice: () => Promise.reject(new Error('A browser has no push token')),
  onReceive: () => () => undefined,
});
