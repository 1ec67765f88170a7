import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import * as z from 'zod';
import type { PushService } from './push-service';

/** The same as `defaultChannel` in the app's config. */
const CHANNEL = 'visits';

const aboutVisit = z.object({ visitId: z.guid() });

/** A push that comes straight from Apple or Google carries our data in its raw message. */
const visitIdIn = z.union([
  z.object({ payload: aboutVisit }).transform(({ payload }) => payload.visitId),
  z
    .object({ remoteMessage: z.object({ data: aboutVisit }) })
    .transform(({ remoteMessage }) => remoteMessage.data.visitId),
]);

const visitIdOf = ({ request }: Notifications.Notification) =>
  visitIdIn.safeParse(request.trigger).data;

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
        handler({ visitId: visitIdOf(notification), tapped: true });
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(onTap),
        Notifications.addNotificationReceivedListener((notification) =>
          handler({ visitId: visitIdOf(notification), tapped: false }),
        ),
      ];
      const opener = Notifications.getLastNotificationResponse();
      if (opener) onTap(opener);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
