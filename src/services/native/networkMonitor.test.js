import { addEventListener, configure } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

it('probes reachability on the Foyer server', () => {
  createNetworkMonitor('https://foyer.example.org');

  expect(configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://foyer.example.org/health' });
});

it('treats an unknown network state as connected', () => {
  const listener = jest.fn();
  addEventListener.mockImplementation((callback) => callback({ isConnected: null }));

  createNetworkMonitor('').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(true);
});
