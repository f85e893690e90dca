import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { Device, PushRegistration } from '@/services/device';

const unavailable: PushRegistration = { token: null, reason: 'unavailable' };

async function register(projectId: string, mayAsk: boolean): Promise<PushRegistration> {
  // Android asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Messages and booking updates',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) {
    if (!permission.canAskAgain) return { token: null, reason: 'denied' };
    if (!mayAsk) return { token: null, reason: 'not-asked' };
    if (!(await Notifications.requestPermissionsAsync()).granted) return { token: null, reason: 'denied' };
  }
  return { token: (await Notifications.getExpoPushTokenAsync({ projectId })).data };
}

export function createPush(projectId: string | undefined): Device['push'] {
  // An open app shows its news live, so a banner would only cover the thread being read.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    register: async ({ mayAsk }) => (projectId ? register(projectId, mayAsk).catch(() => unavailable) : unavailable),

    openSettings: () => void Linking.openSettings(),

    onOpen(listener) {
      let lastOpened: string | undefined;
      function report(response: Notifications.NotificationResponse | null) {
        const request = response?.notification.request;
        // The tap that started the app can arrive both ways.
        if (!request || request.identifier === lastOpened) return;
        lastOpened = request.identifier;
        Notifications.clearLastNotificationResponse();
        listener(request.content.data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      report(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
