import { RtpHeader, RtpPacket } from 'werift-rtp';
import { picturePacket, soundPacket } from '../../../../dev/testing/calls/packets';
import { audioLevelOf, payloadOf, sequenceDistance, setNumbering, setSsrc, SILENCE } from './rtp';

test('a renumbered packet reads back the same in another parser', () => {
  const packet = soundPacket({ payload: 'hello' });

  setNumbering(packet, { sequence: 65_535, timestamp: 4_000_000_000, marker: true });
  setSsrc(packet, 300);

  const { header, payload } = RtpPacket.deSerialize(packet);
  expect(header).toMatchObject({
    sequenceNumber: 65_535,
    timestamp: 4_000_000_000,
    marker: true,
    ssrc: 300,
    payloadType: 111,
  });
  expect(String(payload)).toBe('hello');
});

test('the audio level is found behind another extension', () => {
  const extensions = [
    { id: 5, payload: Buffer.from([0x10, 0x10, 0x10]) },
    { id: 1, payload: Buffer.from([0x80 | 33]) },
  ];
  const packet = new RtpPacket(new RtpHeader({ extensions }), Buffer.from('opus')).serialize();

  expect(audioLevelOf(packet)).toBe(-33);
});

test('a packet with no audio level counts as silence', () => {
  expect(audioLevelOf(picturePacket(1))).toBe(SILENCE);
});

test('padding is not payload', () => {
  const header = new RtpHeader({ padding: true, paddingSize: 200 });

  expect(payloadOf(new RtpPacket(header, Buffer.alloc(0)).serialize())).toHaveLength(0);
});

test('distances between sequence numbers hold across the wrap', () => {
  expect([sequenceDistance(65_535, 1), sequenceDistance(1, 65_535)]).toEqual([2, -2]);
});
