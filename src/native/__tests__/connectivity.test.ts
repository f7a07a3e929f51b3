import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce(emit => emit({ isConnected }));

  connectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
