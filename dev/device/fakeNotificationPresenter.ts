import Toast from 'react-native-toast-message';
import type {
  AlertTarget,
  NotificationAlert,
  NotificationPresenter,
} from '@/services/device/notificationPresenter';
import { createEmitter } from '@/services/emitter';
import { createFakePermission, type FakePermission } from './fakePermission';

export interface FakeNotificationPresenter extends NotificationPresenter, FakePermission {
  /** What the phone's notification centre would list. */
  shownAlerts: NotificationAlert[];
  pressAlert(alert: NotificationAlert): void;
}

/** Displays each alert as a toast, once the permission is granted. */
export function createFakeNotificationPresenter(
  settings?: Partial<FakeNotificationPresenter>,
): FakeNotificationPresenter {
  const presses = createEmitter<AlertTarget>();

  function pressAlert({ target }: NotificationAlert): void {
    Toast.hide();
    presses.emit(target);
  }

  return {
    ...createFakePermission(),
    shownAlerts: [],
    async showAlert(alert) {
      if (this.permission !== 'granted') return;
      this.shownAlerts.push(alert);
      Toast.show({
        type: 'info',
        text1: alert.title,
        text2: alert.body,
        onPress: () => pressAlert(alert),
      });
    },
    async dismissAlerts() {
      this.shownAlerts = [];
    },
    onPress: presses.subscribe,
    pressAlert,
    ...settings,
  };
}
