import { createFakeRelay, type FakeRelay } from '../../standIns/fakeRelay';
import { serverForEachTest, type ClockedServer, type TestMember } from '../server';
import { dial, joinCall, type TestCall, type TestCallOptions } from './TestCall';

interface GeneralCall {
  server: ClockedServer;
  relay: FakeRelay;
  /** Asks to connect, and leaves the offer or the refusal unanswered. */
  dial: (member: TestMember, options?: TestCallOptions) => Promise<TestCall>;
  /** Resolves once the member is a participant. */
  enter: (member: TestMember, options?: TestCallOptions) => Promise<TestCall>;
  /** The relay hears speech on this connection. */
  speak: (call: TestCall) => Promise<void>;
  /** The relay finds this connection dead. */
  lose: (call: TestCall) => Promise<void>;
}

/** Gives each test in the file a server with the fake relay, and the ways into General's call. */
export function generalCallForEachTest(): GeneralCall {
  const relay = createFakeRelay();
  const server = serverForEachTest({ relay });
  return {
    server,
    relay,
    dial: (member, options) => dial(member, server.general.id, options),
    enter: (member, options) => joinCall(member, server.general.id, options),
    speak: async (call) =>
      relay.emit({ type: 'speaking', connectionId: await call.relayId(), speaking: true }),
    lose: async (call) => relay.emit({ type: 'lost', connectionId: await call.relayId() }),
  };
}
