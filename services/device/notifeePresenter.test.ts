import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNotifeePresenter } from './notifeePresenter';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const target = { notificationId: 'notification-1', memberId: 'maya', path: '/get-pay' };
const alert = { title: '$5.40 at <b>A&W</b>', body: 'Paid.', channelName: 'Account', target };
const pressEvent = { type: EventType.PRESS, detail: { notification: { data: target } } };

function createPresenter(platform, authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return createNotifeePresenter();
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.isChannelBlocked.mockResolvedValue(false);
});

test('escapes a merchant name on Android, where notifee parses HTML', async () => {
  await createPresenter('android').showAlert(alert);

  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(
    '$5.40 at &#60;b&#62;A&#38;W&#60;/b&#62;',
  );
});

test('displays nothing without the permission', async () => {
  await createPresenter('ios', AuthorizationStatus.DENIED).showAlert(alert);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each([
  ['ios', 'blocked'],
  ['android', 'undetermined'],
])('on %s, DENIED before a request means %s', async (platform, expectedState) => {
  expect(await createPresenter(platform, AuthorizationStatus.DENIED).getPermission()).toBe(
    expectedState,
  );
});

test('on android, DENIED after a request means blocked', async () => {
  expect(await createPresenter('android', AuthorizationStatus.DENIED).requestPermission()).toBe(
    'blocked',
  );
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async (methodName) => {
    const listener = jest.fn();
    createPresenter('android').onPress(listener);

    const [handleEvent] = notifee[methodName].mock.lastCall;
    await handleEvent(pressEvent);

    expect(listener.mock.calls).toEqual([[target]]);
  },
);

test('reports the press that launched the app once', async () => {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce(pressEvent.detail);
  createPresenter('ios').onPress(listener);

  const [handleEvent] = notifee.onForegroundEvent.mock.lastCall;
  await handleEvent(pressEvent);

  expect(listener.mock.calls).toEqual([[target]]);
});
