import { HOUR, KNOCK_LIFETIME, MINUTE, type Knock } from '@porchlight/contract';
import { waitFor } from '@testing-library/react-native';
import { aKnock, knockFrame } from '../../../../dev/testing/app/people';
import { startPhone, type TestPhone } from '../../../../dev/testing/app/TestPhone';
import { maya, sam } from '../../../../dev/testing/fixtures';
import { nextToShow } from './knockBook';

const fromMaya = aKnock(maya, sam);
const hereFrame = { type: 'knock.reply', id: fromMaya.id, reply: 'here' };
let phone: TestPhone;

beforeEach(async () => {
  phone = await startPhone();
});

const book = () => phone.services.knocks.store.getState();
const shown = () => nextToShow(book(), sam.id);
const repliesSent = () => phone.server.socket.received.filter(({ type }) => type === 'knock.reply');

async function receive(knock: Knock, age = 0) {
  phone.server.socket.play(knockFrame(knock, age));
  await waitFor(() => expect(book().knocks).toMatchObject([knock]));
}

async function reconnectTo(knocks: Knock[]) {
  phone.server.answer('get', '/knocks', () => ({ knocks, now: fromMaya.sentAt }));
  await phone.goOffline();
  await phone.goOnline();
}

describe('a reply', () => {
  it('resolves once the server confirms it, even for a knock that the phone never saw', async () => {
    const confirmation = phone.services.knocks.reply(fromMaya.id, 'here');
    await waitFor(() => expect(repliesSent()).toEqual([hereFrame]));

    await receive({ ...fromMaya, reply: 'here' });

    expect(await confirmation).toBe(true);
  });

  it('resolves false when the server stays out of reach', async () => {
    await phone.goOffline();
    const confirmation = phone.services.knocks.reply(fromMaya.id, 'here');

    await phone.advance(MINUTE);

    expect(await confirmation).toBe(false);
  });

  it('made offline outlives the app being killed', async () => {
    await phone.goOffline();
    void phone.services.knocks.reply(fromMaya.id, 'here');

    await phone.restart();
    await phone.goOnline();

    await waitFor(() => expect(repliesSent()).toContainEqual(hereFrame));
  });

  it('goes again if the connection drops before it is confirmed', async () => {
    void phone.services.knocks.reply(fromMaya.id, 'here');
    await waitFor(() => expect(repliesSent()).toHaveLength(1));

    await reconnectTo([fromMaya]);

    await waitFor(() => expect(repliesSent()).toEqual([hereFrame, hereFrame]));
  });

  it('is dropped with a knock that the server no longer has', async () => {
    await receive(fromMaya);
    void phone.services.knocks.reply(fromMaya.id, 'here');

    await reconnectTo([]);

    await waitFor(() => expect(book()).toEqual({ knocks: [], replies: [] }));
  });
});

describe('a knock', () => {
  it('expires 30 minutes after it was sent, even if the phone’s clock is reset', async () => {
    await receive(fromMaya, KNOCK_LIFETIME - 1000);
    phone.device.clock.shift(-HOUR);

    await phone.advance(999);
    expect(shown()?.isExpired).toBe(false);
    await phone.advance(1);
    expect(shown()?.isExpired).toBe(true);
  });

  it('expires in the background, where timers stand still', async () => {
    await receive(fromMaya);
    phone.device.goToBackground();

    phone.device.clock.shift(KNOCK_LIFETIME);
    phone.device.comeToForeground();

    expect(shown()?.isExpired).toBe(true);
  });

  it('is gone when the app opens hours later', async () => {
    await receive(fromMaya);
    phone.device.clock.shift(2 * HOUR);

    await phone.restart();

    expect(shown()).toBeUndefined();
  });
});

describe('an answer', () => {
  const toMaya = aKnock(sam, maya);
  const answered: Knock = { ...toMaya, reply: 'here' };

  it('given while the knocker was offline shows on their return', async () => {
    await receive(toMaya);

    await reconnectTo([answered]);

    await waitFor(() => expect(shown()).toMatchObject(answered));
  });

  it('that was put away stays away after a restart', async () => {
    await receive(answered);
    phone.services.knocks.dismiss(answered.id);

    await phone.restart();

    expect(book().knocks).toMatchObject([answered]);
    expect(shown()).toBeUndefined();
  });
});
