import { waitFor } from '@testing-library/react-native';
import { heldAnswer } from '../../../../dev/testing/app/heldAnswer';
import { aPresence } from '../../../../dev/testing/app/people';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { maya, theo } from '../../../../dev/testing/fixtures';

const mayaAway = aPresence(maya, { state: 'away' });
const stateOf = (phone: TestPhone) => phone.services.presences.store.getState();

async function hearThatMayaIsAway(phone: TestPhone) {
  phone.server.socket.play({ type: 'presence', presence: mayaAway });
  await waitFor(() => expect(stateOf(phone).byMember[maya.id]).toEqual(mayaAway));
}

it('does not let a slow list undo a newer frame', async () => {
  const list = heldAnswer();
  const phone = await startPhone({
    prepare: (server) => server.answer('get', '/presence', list.respond),
  });
  await hearThatMayaIsAway(phone);

  list.release({ presences: [aPresence(maya), aPresence(theo)] });

  await waitFor(() => expect(stateOf(phone).isLoaded).toBe(true));
  expect(Object.values(stateOf(phone).byMember)).toEqual([mayaAway, aPresence(theo)]);
});

it('starts offline with what it last knew, without taking that as fresh', async () => {
  const phone = await startPhone();
  await hearThatMayaIsAway(phone);
  await phone.goOffline();

  await phone.restart();

  expect(stateOf(phone)).toMatchObject({ byMember: { [maya.id]: mayaAway }, isLoaded: false });
});
