import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { deviceNetworkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove: jest.fn() })) },
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

function subscribeInState(networkState) {
  getNetworkStateAsync.mockResolvedValue(networkState);
  const listener = jest.fn();
  return { listener, unsubscribe: deviceNetworkMonitor.subscribe(listener) };
}

test.each([
  ['a validated network', ONLINE, true],
  ['no network', OFFLINE, false],
  ['a captive portal', { isConnected: true, isInternetReachable: false }, false],
  ['an unknown Android transport', { isConnected: false, isInternetReachable: true }, true],
])('reports the initial state of %s', async (_description, networkState, expected) => {
  const { listener } = subscribeInState(networkState);

  await waitForMicrotasks();

  expect(listener.mock.calls).toEqual([[expected]]);
});

test('ignores a query result that arrives after a change event', async () => {
  const { listener } = subscribeInState(OFFLINE);

  addNetworkStateListener.mock.lastCall[0](ONLINE);
  await waitForMicrotasks();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('ignores a query result that arrives after unsubscribing', async () => {
  const { listener, unsubscribe } = subscribeInState(OFFLINE);

  unsubscribe();
  await waitForMicrotasks();

  expect(listener).not.toHaveBeenCalled();
});

test('queries the state again when the app returns to the foreground', async () => {
  const { listener } = subscribeInState(OFFLINE);
  await waitForMicrotasks();
  getNetworkStateAsync.mockResolvedValue(ONLINE);

  AppState.addEventListener.mock.lastCall[1]('active');
  await waitForMicrotasks();

  expect(listener).toHaveBeenLastCalledWith(true);
});
