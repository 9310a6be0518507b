import { LIMITS, type ConversationList, type MessagePage } from '@porchlight/contract';
import type { Place } from '../../../src/features/history';
import { savedText } from '../app/inspect';
import type { Phone } from './Phone';
import type { FreshFetch, Topic } from './topic';
import type { World } from './World';

async function fetchAfresh(phone: Phone): Promise<FreshFetch> {
  const { api } = phone.services.client;
  const { conversations } = await api.get<ConversationList>('/conversations');
  const pages = await Promise.all(
    conversations.map(({ id }) =>
      api.get<MessagePage>(`/conversations/${id}/messages`, { limit: LIMITS.page.max }),
    ),
  );
  if (pages.some((page) => page.hasOlder)) throw new Error('A seed has outgrown one page.');
  return { conversations, messages: pages.flatMap((page) => page.messages) };
}

function byId<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

/** A timeline holds all that lies between its ends, and reaches each end that it claims to. */
function expectUnbroken(phone: Phone, place: Place, fresh: FreshFetch): void {
  const timeline = phone.services.history.timelineAt(place);
  if (!timeline) throw new Error(`${phone.name} lacks a timeline.`);
  const first = timeline.hasOlder ? Number(timeline.messages[0]?.seq) : 0;
  const last = timeline.hasNewer ? Number(timeline.messages.at(-1)?.seq) : Infinity;
  const here = fresh.messages.filter((message) => message.conversationId === place.conversationId);
  expect(timeline.messages).toEqual(here.filter(({ seq }) => seq >= first && seq <= last));
}

function expectEqualToFreshFetch(phone: Phone, fresh: FreshFetch): void {
  for (const place of phone.places) expectUnbroken(phone, place, fresh);
  expect(byId(phone.conversations)).toEqual(byId(fresh.conversations));
}

/** Text that was deleted or edited away is nowhere in the phone's storage. */
async function expectNoOldText(world: World, phone: Phone, fresh: FreshFetch): Promise<void> {
  const saved = await savedText(phone.device);
  const oldTexts = world.phones
    .flatMap(({ accepted }) => accepted)
    .flatMap((write) => ('body' in write && write.body ? [write.body] : []))
    .filter((text) => !fresh.messages.some(({ body }) => body === text));
  expect(oldTexts.filter((text) => saved.includes(text))).toEqual([]);
}

/** Each phone is checked twice: as it runs, and as it opens again with no network. */
export async function expectNothingLost(world: World, topics: Topic[]): Promise<void> {
  for (const phone of world.phones) {
    // This fetches only a timeline that the phone lacks because its request was lost.
    await Promise.all(phone.places.map((place) => phone.look(place)));
    const fresh = await fetchAfresh(phone);
    for (const topic of topics) topic.verify?.(phone, fresh);
    expectEqualToFreshFetch(phone, fresh);

    phone.device.goToBackground();
    await world.traffic.roundTrip();
    phone.proxy.goOffline();
    await world.restartApp(phone);
    expectEqualToFreshFetch(phone, fresh);
    await expectNoOldText(world, phone, fresh);
  }
}
