import { Mailbox, MAX_KEPT_OF_A_KIND, type Letter } from './Mailbox';

function aLetter(kind: Letter['kind'], number: number): Letter {
  const about = { topicId: `room ${number}`, senderId: 'maya', actorId: 'maya', happenedAt: 0 };
  return { kind, number, news: { kind: 'room', ...about, isVisibleTo: () => true } };
}

function mentionThenFlood() {
  const mailbox = new Mailbox();
  mailbox.keep(aLetter('mention', 1));
  for (let number = 2; number <= 1000; number += 1) mailbox.keep(aLetter('room', number));
  return mailbox.missedAfter(0, 0);
}

test('only the newest of a kind are kept', () => {
  const kept = mentionThenFlood().filter(({ kind }) => kind === 'room');

  expect(kept).toHaveLength(MAX_KEPT_OF_A_KIND);
  expect(kept.at(-1)?.number).toBe(1000);
});

test('busy rooms crowd out no mention', () => {
  expect(mentionThenFlood()[0]?.kind).toBe('mention');
});
