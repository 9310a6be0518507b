import { sizes } from '../../../dev/testing/nativeFileSystem';
import { createRecorder } from './recorder';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../dev/testing/nativeFileSystem'),
);
jest.mock('react-native-nitro-sound', () => ({ createSound: () => mockSound }));

const mockSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: async (path: string) => sizes.set(path, 500),
  stopRecorder: jest.fn(),
};

it('reports its readings in seconds', async () => {
  const onReading = jest.fn();
  await createRecorder().start(onReading);

  mockSound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 1500, currentMetering: -20 });

  expect(onReading).toHaveBeenCalledWith({ seconds: 1.5, decibels: -20 });
});

it('leaves its clip in the app’s own folder', async () => {
  const recorder = createRecorder();
  await recorder.start(jest.fn());

  const clip = await recorder.stop();

  expect(clip).toMatchObject({ type: 'voice', path: `outgoing/${clip.id}.m4a`, bytes: 500 });
});

it('removes a recording that Android refuses to finish', async () => {
  const recorder = createRecorder();
  await recorder.start(jest.fn());
  mockSound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recorder.stop()).rejects.toThrow('stop failed');
  expect(sizes.size).toBe(0);
});
