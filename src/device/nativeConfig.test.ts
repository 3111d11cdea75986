/** Checks the Info.plist and AndroidManifest.xml that app.json and the config plugins produce. */
import { execSync } from 'node:child_process';

import russianTexts from '../../assets/locales/ru.json';

const { ios, android } = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
)._internal.modResults;

function listPermissionKeys(texts: object) {
  return Object.keys(texts)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

test('iOS asks only for the camera and the foreground location', () => {
  expect(listPermissionKeys(ios.infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('each iOS permission text has a Russian translation', () => {
  expect(listPermissionKeys(russianTexts.ios)).toEqual(listPermissionKeys(ios.infoPlist));
});

test('the only iOS background mode is that of the upload task', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['processing']);
});

test('the Android manifest adds only the permissions that the app uses', () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const names = entries
    .filter((entry) => entry.$['tools:node'] !== 'remove')
    .map((entry) => entry.$['android:name']!.replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});
