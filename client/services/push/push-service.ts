import type { Device } from '@nightjar/domain/api/accounts';

/** Where pushes are `unavailable` the server sends email, and there is nothing to switch on. */
export type PushPermission = 'granted' | 'denied' | 'unavailable';

export interface PushMessage {
  visitId?: string;
  /** The member tapped it; otherwise it arrived while the app was open. */
  tapped: boolean;
}

export interface PushService {
  /** Asks the member the first time, and after that only reports their choice. */
  requestPermission: () => Promise<PushPermission>;
  /** Once permission is granted, gets the token by which our server reaches this device. */
  registerDevice: () => Promise<Device>;
  /** A tap that opened the app goes to the first handler. Returns the way to stop listening. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
}
