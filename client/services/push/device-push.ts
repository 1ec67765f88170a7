import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { getVisitId } from './get-visit-id';
import type { PushService } from './push-service';

/** The same as `defaultChannel` in the app's config. */
const CHANNEL = 'visits';

export function createDevicePush(): PushService {
  let asked = false;

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async requestPermission() {
      // Android shows its question only once the app has a channel.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL, {
          name: t('today.pushChannel'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const before = await Notifications.getPermissionsAsync();
      const mayAsk = !asked && !before.granted && before.canAskAgain;
      asked = true;
      const { granted } = mayAsk ? await Notifications.requestPermissionsAsync() : before;
      return granted ? 'granted' : 'denied';
    },

    async registerDevice() {
      const token = await Notifications.getDevicePushTokenAsync();
      return { token: String(token.data), platform: token.type === 'ios' ? 'ios' : 'android' };
    },

    onReceive(handler) {
      function onTap({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        handler({ visitId: getVisitId(notification), tapped: true });
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(onTap),
        Notifications.addNotificationReceivedListener((notification) =>
          handler({ visitId: getVisitId(notification), tapped: false }),
        ),
      ];
      const opener = Notifications.getLastNotificationResponse();
      if (opener) onTap(opener);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
