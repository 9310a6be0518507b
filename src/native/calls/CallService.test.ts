import notifee, {
  AndroidDefaults,
  AndroidForegroundServiceType,
  EventType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { aCallNotice } from '../../../dev/testing/calls/aCallNotice';
import { runServiceTask } from '../../../dev/testing/runServiceTask';
import { NotificationCenter } from '../NotificationCenter';
import { CallService } from './CallService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual<object>('@notifee/react-native/jest-mock'),
);

const {
  FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK: PLAYBACK,
  FOREGROUND_SERVICE_TYPE_MICROPHONE: MICROPHONE,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE: SPECIAL_USE,
} = AndroidForegroundServiceType;

let center: NotificationCenter;
let service: CallService;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  center = new NotificationCenter();
  center.register();
  service = new CallService(center);
});

async function shown() {
  await new Promise<void>((resolve) => setImmediate(resolve));
  return jest.mocked(notifee).displayNotification.mock.lastCall![0];
}

function stayConnected() {
  const channel = { id: 'connection', name: 'Connection', loudness: 'quiet' } as const;
  return center.holdService('connection', {
    channel,
    title: 'Connected',
    body: '',
    types: ['specialUse'],
  });
}

it('acceptance check 5: starts the service for the microphone and playback, with Mute and Leave', async () => {
  service.show(aCallNotice());

  expect((await shown()).android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [MICROPHONE, PLAYBACK],
    ongoing: true,
    actions: [{ title: 'Mute' }, { title: 'Leave' }],
  });
});

it('keeps the microphone type while muted, as a locked phone could not get it back', async () => {
  service.show(aCallNotice({ isMuted: true }));

  expect((await shown()).android).toMatchObject({
    foregroundServiceTypes: [MICROPHONE, PLAYBACK],
    actions: [{ title: 'Unmute' }, { title: 'Leave' }],
  });
});

it('claims only playback for a member who only listens', async () => {
  service.show(aCallNotice({ hasMicrophone: false }));

  expect((await shown()).android).toMatchObject({
    foregroundServiceTypes: [PLAYBACK],
    actions: [{ title: 'Leave' }],
  });
});

it('stops the service when the call ends', async () => {
  service.show(aCallNotice());
  const task = runServiceTask();

  service.hide();

  expect(await task.hasEnded()).toBe(true);
});

it('stops the service for a call that ended before Android ran its task', async () => {
  service.show(aCallNotice());
  await shown();
  service.hide();
  await shown();

  expect(await runServiceTask().hasEnded()).toBe(true);
});

it('keeps the service for a call that follows another', async () => {
  service.show(aCallNotice());
  const firstTask = runServiceTask();
  service.hide();
  await firstTask.hasEnded();

  service.show(aCallNotice({ title: 'Trips' }));

  expect(await runServiceTask().hasEnded()).toBe(false);
});

it('makes no sound on Android 7, which has no channels', async () => {
  service.show(aCallNotice());

  expect((await shown()).android?.defaults).toEqual([AndroidDefaults.LIGHTS]);
});

it('keeps a room’s name from being read as HTML', async () => {
  service.show(aCallNotice({ title: '<b>Q&A' }));

  expect((await shown()).title).toBe('&#60;b&#62;Q&#38;A');
});

it('passes on a button that is pressed in the background', async () => {
  const listener = jest.fn();
  service.onCommand(listener);

  const [report] = jest.mocked(notifee).onBackgroundEvent.mock.lastCall!;
  await report({ type: EventType.ACTION_PRESS, detail: { pressAction: { id: 'leave' } } });

  expect(listener).toHaveBeenCalledWith('leave');
});

it('shares one notification with Stay connected, and claims the types of both', async () => {
  await stayConnected();
  const { id } = await shown();

  service.show(aCallNotice());

  const android = { foregroundServiceTypes: [MICROPHONE, PLAYBACK, SPECIAL_USE] };
  expect(await shown()).toMatchObject({ id, title: 'General', android });
});

it('hands the service back to Stay connected', async () => {
  service.show(aCallNotice());
  await stayConnected();

  service.hide();

  const android = { foregroundServiceTypes: [SPECIAL_USE] };
  expect(await shown()).toMatchObject({ title: 'Connected', android });
});

it('leaves the service running for Stay connected', async () => {
  service.show(aCallNotice());
  const task = runServiceTask();
  await stayConnected();

  service.hide();

  expect(await task.hasEnded()).toBe(false);
});
