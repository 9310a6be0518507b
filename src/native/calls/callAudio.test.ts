import { createCallAudio } from './callAudio';

const IDLE = { isInCall: false, speaker: null, isDisplayKeptOn: false, blanksAtEar: false };
const mockPhone: Record<keyof typeof IDLE, boolean | null> = { ...IDLE };

jest.mock('react-native-incall-manager', () => ({
  start: () =>
    Object.assign(mockPhone, { isInCall: true, isDisplayKeptOn: true, blanksAtEar: true }),
  stop: () => mockStop(),
  setForceSpeakerphoneOn: (flag: boolean | null) => (mockPhone.speaker = flag),
  setKeepScreenOn: (isOn: boolean) => (mockPhone.isDisplayKeptOn = isOn),
  startProximitySensor: () => (mockPhone.blanksAtEar = true),
  stopProximitySensor: () => (mockPhone.blanksAtEar = false),
}));

function mockStop() {
  Object.assign(mockPhone, IDLE);
}

function startCall() {
  const client = createCallAudio();
  client.audio.start();
  client.audio.setSpeaker(false);
  return client;
}

afterEach(mockStop);

it('gives the route back to the system when the speaker goes off', () => {
  const { audio } = startCall();
  audio.setSpeaker(true);

  audio.setSpeaker(false);

  expect(mockPhone.speaker).toBeNull();
});

it('lets the display sleep in a call', () => {
  startCall();

  expect(mockPhone.isDisplayKeptOn).toBe(false);
});

it('blanks the display at the ear', () => {
  startCall();

  expect(mockPhone.blanksAtEar).toBe(true);
});

it('does not blank the display while the speaker is on', () => {
  startCall().audio.setSpeaker(true);

  expect(mockPhone).toMatchObject({ speaker: true, blanksAtEar: false });
});

it('keeps a watched screen lit, also with a thumb over the sensor', () => {
  const { audio, keepDisplayOn } = startCall();

  keepDisplayOn();
  audio.setSpeaker(false);

  expect(mockPhone).toMatchObject({ isDisplayKeptOn: true, blanksAtEar: false });
});

it('leaves nothing on when the viewer closes after the call', () => {
  const { audio, keepDisplayOn } = startCall();
  const closeViewer = keepDisplayOn();

  audio.stop();
  closeViewer();

  expect(mockPhone).toEqual(IDLE);
});

it('takes the sound and the speaker back after the library has stopped by itself', () => {
  const { audio } = startCall();
  audio.setSpeaker(true);
  mockStop();

  audio.restore();

  expect(mockPhone).toMatchObject({ isInCall: true, speaker: true });
});

it('does not take the last call’s speaker back for one that is still connecting', () => {
  const { audio } = startCall();
  audio.setSpeaker(true);
  audio.stop();
  audio.start();

  audio.restore();

  expect(mockPhone.speaker).toBeNull();
});

it('takes nothing back once the call has ended', () => {
  const { audio } = startCall();
  audio.stop();

  audio.restore();

  expect(mockPhone).toEqual(IDLE);
});
