import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { brandColors } from '@/constants/colors';
import { createEmitter } from '@/services/emitter';
import { escapeHtml } from '@/services/html';
import {
  alertTargetSchema,
  type AlertTarget,
  type NotificationAlert,
  type NotificationPresenter,
} from './notificationPresenter';
import type { PermissionState } from './permissions';

const CHANNEL_ID = 'account';
/** The drawable that plugins/withNotificationIcon.js adds. */
const SMALL_ICON_NAME = 'notification_icon';

/** notifee parses the text of an Android notification as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

async function displayAlert({
  title,
  body,
  channelName,
  target,
}: NotificationAlert): Promise<void> {
  // For an existing channel this only updates the name, which follows the language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: target.notificationId,
    title: encodeText(title),
    body: encodeText(body),
    data: target,
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: brandColors.orange,
      style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      pressAction: { id: 'default' },
    },
  });
}

/** Only the production entry point imports this module: notifee throws without its native code. */
export function createNotifeePresenter(): NotificationPresenter {
  const presses = createEmitter<AlertTarget>();
  let lastPressedId: string | undefined;
  let hasRequestedPermission = false;

  function reportPress(notification?: Notification): void {
    const target = alertTargetSchema.safeParse(notification?.data).data;
    // The press that launches the app arrives both as an event and as the initial notification.
    if (!target || target.notificationId === lastPressedId) return;
    lastPressedId = target.notificationId;
    presses.emit(target);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) reportPress(detail.notification);
  }

  async function getPermission(): Promise<PermissionState> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android also reports DENIED before the first request.
      return Platform.OS === 'android' && !hasRequestedPermission ? 'undetermined' : 'blocked';
    }
    return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'blocked' : 'granted';
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee.getInitialNotification().then((initial) => reportPress(initial?.notification));

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      hasRequestedPermission = true;
      return getPermission();
    },
    async showAlert(alert) {
      if ((await getPermission()) === 'granted') await displayAlert(alert);
    },
    dismissAlerts: () => notifee.cancelDisplayedNotifications(),
    onPress: presses.subscribe,
  };
}
