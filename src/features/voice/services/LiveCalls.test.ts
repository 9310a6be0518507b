import { waitFor } from '@testing-library/react-native';
import { announceCall, aSession } from '../../../../dev/testing/app/calls';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { aRoom, maya, theo } from '../../../../dev/testing/fixtures';

const inTrips = { conversationId: aRoom('Trips').id, startedAt: '2027-01-07T09:30:00.000Z' };

const sessionsOn = (phone: TestPhone) => phone.services.voice.live.store.getState().sessions;

it('keeps calls in the order they began, whichever changes', async () => {
  const phone = await startPhone();

  await announceCall(phone, [maya]);
  await announceCall(phone, [theo], inTrips);
  await announceCall(phone, [maya], { mutedIds: [maya.id] });

  expect(sessionsOn(phone).map(({ participantIds }) => participantIds)).toEqual([
    [maya.id],
    [theo.id],
  ]);
});

it('does not bring back a call that ended while the list was on its way', async () => {
  const list = heldAnswer();
  const phone = await startPhone({
    prepare: (server) => server.answer('get', '/calls', list.respond),
  });

  await announceCall(phone, []);
  list.release({ calls: [aSession([maya]), aSession([theo], inTrips)] });

  await waitFor(() => expect(sessionsOn(phone)).toEqual([aSession([theo], inTrips)]));
});

it('drops a call that ended while the phone was offline', async () => {
  const phone = await startPhone();
  await announceCall(phone, [maya]);

  await phone.goOffline();
  phone.server.answer('get', '/calls', () => ({ calls: [] }));
  await phone.goOnline();

  await waitFor(() => expect(sessionsOn(phone)).toEqual([]));
});
