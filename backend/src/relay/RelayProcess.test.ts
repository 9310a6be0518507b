import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:net';
import { relayFromSource } from '../../../dev/fromSource';
import { createManualClock } from '../../../dev/standIns/manualClock';
import { freePort, isFree } from '../../../dev/testing/freePort';
import type { RelayEvent } from './relay';
import { IDLE_LIFETIME, REPLY_TIMEOUT, type RelayProcess } from './RelayProcess';

const clock = createManualClock();
const events = new EventEmitter();
const warn = jest.fn();
let callPort: number;
let relay: RelayProcess;

beforeEach(async () => {
  warn.mockClear();
  callPort = await freePort();
  const config = { callDomain: '127.0.0.1', callPort };
  relay = relayFromSource({ config, clock, logger: { warn } });
  relay.listen((event) => events.emit('event', event));
});

afterEach(() => relay.stop());

async function nextEvent(): Promise<RelayEvent> {
  return (await once(events, 'event'))[0];
}

function open(connectionId: string) {
  relay.send({ type: 'open', connectionId, callId: 'general', role: 'voice' });
  return nextEvent();
}

test('there is no process until the first call', () => {
  expect(relay.pid).toBeNull();
});

test('a connection is offered the call port', async () => {
  expect(await open('maya')).toEqual({
    type: 'offer',
    connectionId: 'maya',
    sdp: expect.stringContaining(`127.0.0.1 ${callPort} typ host`),
  });
});

test('an unreadable answer loses that connection, and the process lives on', async () => {
  await open('maya');
  const { pid } = relay;

  relay.send({ type: 'answer', connectionId: 'maya', sdp: 'nonsense' });

  expect(await nextEvent()).toEqual({ type: 'lost', connectionId: 'maya' });
  expect(await open('theo')).toMatchObject({ type: 'offer' });
  expect(relay.pid).toBe(pid);
});

test('a crash loses the connections, and the next one starts a new process', async () => {
  await open('maya');

  process.kill(relay.pid!, 'SIGKILL');

  expect(await nextEvent()).toEqual({ type: 'lost', connectionId: 'maya' });
  expect(await open('maya again')).toMatchObject({ type: 'offer' });
});

test('a process that has stopped answering is given up', async () => {
  await open('maya');
  process.kill(relay.pid!, 'SIGSTOP');

  const event = open('theo');
  clock.advance(REPLY_TIMEOUT);

  expect(await event).toMatchObject({ type: 'lost' });
  expect(relay.pid).toBeNull();
});

test('the process ends a while after the last connection', async () => {
  await open('maya');

  relay.send({ type: 'close', connectionId: 'maya' });
  clock.advance(IDLE_LIFETIME);

  expect(relay.pid).toBeNull();
  expect(warn).not.toHaveBeenCalled();
});

test('a connection made during that while keeps the process', async () => {
  await open('maya');
  relay.send({ type: 'close', connectionId: 'maya' });

  await open('theo');
  clock.advance(IDLE_LIFETIME);

  expect(relay.pid).not.toBeNull();
});

test('stopping frees the port', async () => {
  await open('maya');

  await relay.stop();

  expect(await isFree(callPort)).toBe(true);
});

test('a taken port loses the connection, and the log tells the host what to do', async () => {
  const squatter = createServer().listen(callPort, '127.0.0.1');

  const event = await open('maya').finally(() => squatter.close());

  expect(event).toEqual({ type: 'lost', connectionId: 'maya' });
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('CALL_PORT'));
});
