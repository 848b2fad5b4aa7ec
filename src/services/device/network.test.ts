import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected=%s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
