import NetInfo from '@react-native-community/netinfo';

test('loading the module disables the reachability probe', () => {
  jest.requireActual('./connectivity');

  const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});
