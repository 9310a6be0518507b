import type { Topic, Turn } from '../topic';

// A page that is lost leaves the timeline as it was, and a screen would offer to try again.
const ignore = (): void => undefined;

function scroll({ phone, pick }: Turn): void {
  const { history } = phone.services;
  const place = pick(phone.places);
  if (!place) return;
  const timeline = history.timelineAt(place);
  if (!timeline) phone.look(place).catch(ignore);
  if (timeline?.hasOlder) history.loadMore(place, 'older').catch(ignore);
  if (timeline?.hasNewer) history.loadMore(place, 'newer').catch(ignore);
}

/** To a message that any phone holds, as a search result may lie outside this one's timelines. */
function jump({ world, phone, pick }: Turn): void {
  const known = world.phones.flatMap(({ shownMessages }) => shownMessages);
  const message = pick(known.filter(({ localState }) => !localState));
  if (!message) return;
  const place = { conversationId: message.conversationId, aroundId: message.id };
  phone.jumps.push(place);
  phone.look(place).catch(ignore);
}

export const browsing: Topic = {
  actions: { scrolls: { weight: 7, run: scroll }, jumps: { weight: 4, run: jump } },
};
