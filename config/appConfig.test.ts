import { execFileSync } from 'node:child_process';

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
)._internal.modResults;

test('iOS has no entitlements', () => {
  expect(ios.entitlements).toEqual({});
});

test('iOS includes stored trips in system backups', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('iOS asks for no privacy permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('Android includes stored trips in system backups', () => {
  expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
});

test('Android raises the storage size', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
});

test('the Android app manifest requests only network access and vibration', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissions.sort()).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});
