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

/** How many changes a listener hears while NetInfo reports each state in turn. */
function changesDuring(...states: object[]) {
  const listener = jest.fn();
  createConnectivity().onChange(listener);
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  states.forEach((state) => report(state as NetInfoState));
  return listener.mock.calls.length;
}

it("turns off NetInfo's pings to Google", () => {
  createConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

it('reports losing the network and getting it back', () => {
  expect(changesDuring(cellular, noNetwork, cellular)).toBe(2);
});

it('reports a switch from Wi-Fi to mobile data', () => {
  expect(changesDuring(wifi('192.0.2.1'), cellular)).toBe(1);
});

it('reports a switch from one Wi-Fi network to another', () => {
  expect(changesDuring(wifi('192.0.2.1'), wifi('198.51.100.1'))).toBe(1);
});

it('stays quiet while only the signal changes', () => {
  expect(changesDuring(wifi('192.0.2.1', 80), wifi('192.0.2.1', 40))).toBe(0);
});
