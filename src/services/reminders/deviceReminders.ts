import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionStatus } from '../permission';
import type { Reminders } from './Reminders';

const CHANNEL_ID = 'reminders';

/** Android 13 and later show the permission dialog only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android reports `denied` before the first request too, so `canAskAgain` decides. */
function toPermissionStatus({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Also clears the stored response, which would otherwise be reported again as a launch. */
function consumeUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createDeviceReminders(): Reminders {
  const channelCreation = createAndroidChannel();
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelCreation;
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async schedule(epochMs, id, { title, body, url }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: epochMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    getLaunchUrl: async () => consumeUrl(Notifications.getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const url = consumeUrl(response);
        if (url) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
