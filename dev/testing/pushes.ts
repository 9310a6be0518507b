import type {
  ChangeNotificationPrefsRequest,
  NotificationPrefs,
  PhoneFrame,
} from '@porchlight/contract';
import { bodyOf, type TestMember, type TestSocket } from './server';

export function prefsOf(member: TestMember): Promise<NotificationPrefs> {
  return bodyOf(member.get('/notification-prefs'));
}

export function changePrefs(
  member: TestMember,
  changes: ChangeNotificationPrefsRequest,
): Promise<NotificationPrefs> {
  return bodyOf(member.patch('/notification-prefs', changes));
}

/** Resolves once the server has handled a frame that needs no query. */
export async function tell(socket: TestSocket, frame: PhoneFrame): Promise<void> {
  socket.send(frame);
  // A ping that arrives with the frame is answered before the frame is handled.
  await socket.roundTrip();
  await socket.roundTrip();
}

/** The member's phone connects, and asks for the pushes after this number. */
export async function listenForPushes(member: TestMember, after = 0): Promise<TestSocket> {
  const socket = await member.connect();
  await tell(socket, { type: 'push.listen', after });
  return socket;
}

/** Every push so far, as in "dm from Maya". */
export async function pushesOn(socket: TestSocket): Promise<string[]> {
  return (await socket.received('push')).map(({ push }) => `${push.kind} from ${push.senderName}`);
}
