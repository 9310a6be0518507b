import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const noNetwork = { type: 'none', isConnected: false, details: null };
const cellular = { type: 'cellular', isConnected: true, details: {} };

function wifi(ipAddress: string, strength = 80) {
  return { type: 'wifi', isConnected: true, details: { ipAddress, strength } };
}

/** What a listener hears while NetInfo reports each state in turn. */
function heardDuring(...states: object[]) {
  const heard: boolean[] = [];
  createConnectivity().onChange((hasNetwork) => heard.push(hasNetwork));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => report(state as NetInfoState));
  return heard;
}

it("turns off NetInfo's pings to Google", () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it('reports losing the network and getting it back', () => {
  expect(heardDuring(cellular, noNetwork, cellular)).toEqual([false, true]);
});

it('reports a switch from Wi-Fi to mobile data', () => {
  expect(heardDuring(wifi('192.0.2.1'), cellular)).toEqual([true]);
});

it('reports a switch from one Wi-Fi network to another', () => {
  expect(heardDuring(wifi('192.0.2.1'), wifi('198.51.100.1'))).toEqual([true]);
});

it('stays quiet while only the signal changes', () => {
  expect(heardDuring(wifi('192.0.2.1', 80), wifi('192.0.2.1', 40))).toEqual([]);
});

it('takes an unknown network as worth trying', () => {
  expect(heardDuring(noNetwork, { type: 'unknown', isConnected: null, details: null })).toEqual([
    true,
  ]);
});
