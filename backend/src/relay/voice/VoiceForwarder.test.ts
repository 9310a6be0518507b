import { createRecordingPeer, soundPacket } from '../../../../dev/testing/calls/packets';
import { readFeedback } from '../packets/rtcp';
import { payloadOf, ssrcOf } from '../packets/rtp';
import { ssrcOfSlot } from '../packets/streams';
import { VoiceForwarder } from './VoiceForwarder';

let forwarder: VoiceForwarder;

beforeEach(() => {
  forwarder = new VoiceForwarder();
});

function join() {
  const peer = createRecordingPeer();
  const announced: boolean[] = [];
  return { ...peer, announced, ...forwarder.add(peer, (speaking) => announced.push(speaking)) };
}

test('each speaker reaches a listener in a slot of their own', () => {
  const [maya, theo, sam] = [join(), join(), join()];

  maya.receive(soundPacket({ payload: 'hello' }), 0);
  theo.receive(soundPacket({ payload: 'hi' }), 0);

  expect(sam.sent.map((packet) => [ssrcOf(packet), String(payloadOf(packet))])).toEqual([
    [ssrcOfSlot(0), 'hello'],
    [ssrcOfSlot(1), 'hi'],
  ]);
});

test('nobody hears themselves', () => {
  const maya = join();

  maya.receive(soundPacket({}), 0);

  expect(maya.sent).toEqual([]);
});

test('a listener gets four streams when 24 people talk at once', () => {
  const listener = join();

  for (const speaker of Array.from({ length: 24 }, join)) speaker.receive(soundPacket({}), 0);

  expect(listener.sent).toHaveLength(4);
});

test('25 people who speak in turn are each heard by all the others', () => {
  const people = Array.from({ length: 25 }, join);

  people.forEach((speaker, turn) => speaker.receive(soundPacket({}), turn * 1000));

  expect(people.map(({ sent }) => sent.length)).toEqual(people.map(() => 24));
});

test('someone who has left is sent nothing', () => {
  const [maya, theo] = [join(), join()];
  theo.detach();

  maya.receive(soundPacket({}), 0);

  expect(theo.sent).toEqual([]);
});

test.each([
  [399, [true]],
  [400, [true, false]],
])('after %i ms of silence, a speaker has been announced as %j', (silence, announced) => {
  const maya = join();

  maya.receive(soundPacket({ level: -44 }), 0);
  forwarder.tick(silence);

  expect(maya.announced).toEqual(announced);
});

test('a quiet room is not announced as speech', () => {
  const maya = join();

  maya.receive(soundPacket({ level: -45 }), 0);

  expect(maya.announced).toEqual([]);
});

test('a sender gets receiver reports', () => {
  const maya = join();
  maya.receive(soundPacket({}), 0);

  forwarder.tick(100);

  expect(maya.sent.flatMap(readFeedback)).toMatchObject([{ type: 'receiver-report' }]);
});
