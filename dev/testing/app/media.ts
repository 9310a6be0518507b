import type { Message } from '@porchlight/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { itemsOf, matches } from '../../../src/features/media/services/mediaList';
import type { FakeServer } from '../../standIns/server/FakeServer';

/** Answers `/media` from these messages, which are given oldest first, and serves any file. */
export function serveMedia(server: FakeServer, messages: Message[] = []): void {
  server.answer('get', '/attachments/:key', () => 'bytes');
  server.answer('get', '/media', ({ query }) => {
    const all = [...messages]
      .reverse()
      .flatMap(itemsOf)
      .filter((item) => matches(item, query));
    const start = Number(query.cursor ?? 0);
    const end = start + Number(query.limit);
    return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
  });
}

/** Fires an event on the element with this label, and lets what it started settle. */
export async function fireOn(
  label: string | RegExp,
  event: string,
  nativeEvent = {},
): Promise<void> {
  const element = await screen.findByLabelText(label);
  await act(() => Promise.resolve(void fireEvent(element, event, { nativeEvent })));
}

/** The viewer's zoom library passes Reanimated lists meant for the web, which a phone ignores. */
export function hushZoomWarnings(): void {
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
}
