import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type InitialNotification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { runServiceTask } from '../../dev/testing/runServiceTask';
import { NotificationCenter, SERVICE_NOTIFICATION_ID } from './NotificationCenter';
import { createNotifier, createStayConnected } from './notifier';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const text = { channelName: 'Messages', title: 'Maya', body: 'Knocked' };
const knock = { ...text, id: 'knock/1', buttons: [{ id: 'here', title: "I'm here" }] };

const lastShown = () => jest.mocked(notifee.displayNotification).mock.lastCall![0];

function startOn(system: 'android' | 'ios', launch: Partial<InitialNotification> | null = null) {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(launch as InitialNotification);
  const center = new NotificationCenter();
  center.register();
  const notifier = createNotifier(center);
  const onPress = jest.fn(() => Promise.resolve());
  notifier.onPress(onPress);
  return { notifier, onPress, stayConnected: createStayConnected(center) };
}

function reportInBackground(event: Event) {
  return jest.mocked(notifee.onBackgroundEvent).mock.lastCall![0](event);
}

afterEach(() => jest.clearAllMocks());

it('asks for no badge permission', async () => {
  await startOn('ios').notifier.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledWith({ badge: false });
});

it('shows on a channel that has no badge', async () => {
  await startOn('android').notifier.show(knock);

  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({ badge: false }));
});

it('shows under the lantern', async () => {
  await startOn('android').notifier.show(knock);

  expect(lastShown().android?.smallIcon).toBe('ic_notification');
});

it.each([
  ['android', '&#60;b&#62;Tom &#38; Jo'],
  ['ios', '<b>Tom & Jo'],
] as const)('keeps a name as text on %s', async (system, title) => {
  await startOn(system).notifier.show({ ...knock, title: '<b>Tom & Jo' });

  expect(lastShown().title).toBe(title);
});

it('sounds on Android 7, which has no channels', async () => {
  await startOn('android').notifier.show(knock);

  expect(lastShown().android).toMatchObject({
    sound: 'default',
    importance: AndroidImportance.HIGH,
  });
});

it("gives iOS a knock's buttons as a category whose actions open the app", async () => {
  await startOn('ios').notifier.show(knock);

  expect(notifee.setNotificationCategories).toHaveBeenCalledWith([
    { id: lastShown().ios?.categoryId, actions: [{ ...knock.buttons[0], foreground: true }] },
  ]);
});

it('shows no badge on iOS', async () => {
  await startOn('ios').notifier.show(knock);

  expect(lastShown().ios?.foregroundPresentationOptions).toEqual({ badge: false });
});

it.each([
  ['AUTHORIZED', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
  ['NOT_DETERMINED', false, false],
] as const)(
  'with %s and its channel blocked: %s, is allowed: %s',
  async (status, isBlocked, isAllowed) => {
    const settings = { authorizationStatus: AuthorizationStatus[status] } as NotificationSettings;
    jest.mocked(notifee.getNotificationSettings).mockResolvedValue(settings);
    jest.mocked(notifee.isChannelBlocked).mockResolvedValue(isBlocked);

    expect(await startOn('android').notifier.isAllowed()).toBe(isAllowed);
  },
);

it('passes on a button that is pressed while the app is closed', async () => {
  const { onPress } = startOn('android');

  await reportInBackground({
    type: EventType.ACTION_PRESS,
    detail: { notification: knock, pressAction: { id: 'here' } },
  });

  expect(onPress).toHaveBeenCalledWith({ notificationId: 'knock/1', buttonId: 'here' });
});

it("passes over a tap on the service's notification", async () => {
  const { onPress } = startOn('android');

  await reportInBackground({
    type: EventType.PRESS,
    detail: { notification: { id: SERVICE_NOTIFICATION_ID } },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('passes on the tap that started the app', async () => {
  const { onPress } = startOn('android', { notification: knock, pressAction: { id: 'default' } });

  await new Promise(setImmediate);

  expect(onPress).toHaveBeenCalledWith({ notificationId: 'knock/1', buttonId: null });
});

it('passes over an old tap that comes back from the recent apps', async () => {
  const { onPress } = startOn('android', { notification: knock });

  await new Promise(setImmediate);

  expect(onPress).not.toHaveBeenCalled();
});

it('stays connected through a special-use service', async () => {
  await startOn('android').stayConnected!.start(text);

  expect(lastShown().android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
  });
});

it('stops the service when Stay connected is turned off', async () => {
  const { stayConnected } = startOn('android');
  await stayConnected!.start(text);
  const task = runServiceTask();

  await stayConnected!.stop();

  expect(await task.hasEnded()).toBe(true);
});

it('cannot stay connected on iOS', () => {
  expect(startOn('ios').stayConnected).toBeNull();
});
