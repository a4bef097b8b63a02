// What the native projects are generated with.

import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

const expo = (args, cwd) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

describe('the generated config', () => {
  let config, android, ios;
  beforeAll(() => {
    config = JSON.parse(expo(['config', '--type', 'introspect', '--json'], ROOT));
    ({ android, ios } = config._internal.modResults);
  });

  test('asks Android for no permission, and turns cloud backup off', () => {
    const { manifest } = android.manifest;
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked).toEqual([]);
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the storage cap', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '300',
    });
  });

  test('turns right-to-left layout off', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  test('launches with the turtle', () => {
    const launchTheme = android.styles.resources.style.find(
      ({ $ }) => $.name === 'Theme.App.SplashScreen',
    );
    expect(launchTheme.item.map(({ _ }) => _)).toContain('@drawable/splashscreen_logo');
    expect(JSON.stringify(ios.splashScreenStoryboard)).toContain('SplashScreenLogo');
  });

  test('is for tablets and phones in any orientation, with no status bar', () => {
    expect(config.ios).toMatchObject({
      supportsTablet: true,
      bundleIdentifier: config.android.package,
    });
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
    expect(ios.infoPlist.UIStatusBarHidden).toBe(true);
  });

  test('asks iOS for no permission, and adopts the scene lifecycle', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });
});

test('Reanimated keeps its settled values, and `expo install` leaves its version alone', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(require('../../package.json').expo.install.exclude).toContain('react-native-reanimated');
});

test('only debug builds may reach the network, for the bundler', () => {
  const project = mkdtempSync(path.join(tmpdir(), 'turtle-'));
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
    }
    symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
    expo(['prebuild', '--platform', 'android', '--no-install'], project);

    const internetIn = (sources) =>
      readFileSync(
        path.join(project, 'android/app/src', sources, 'AndroidManifest.xml'),
        'utf8',
      ).match(/<[^<]*permission\.INTERNET[^>]*>/g);
    const granted = '<uses-permission android:name="android.permission.INTERNET"/>';
    expect(internetIn('main')).toEqual([expect.stringContaining('tools:node="remove"')]);
    expect([internetIn('debug'), internetIn('debugOptimized')]).toEqual([[granted], [granted]]);
  } finally {
    rmSync(project, { recursive: true });
  }
});
