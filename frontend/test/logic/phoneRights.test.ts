import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOME_HOST } from '@aile-panosu/core';
import { beforeAll, expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../../..');
let project;

/** Writes the Android and iOS project files, as a release build does. That needs no SDK. */
beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), 'aile-panosu-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, 'frontend', name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return () => rmSync(project, { recursive: true });
}, 180_000);

const generated = (path) => readFileSync(join(project, path), 'utf8').replace(/>\s+</g, '><');
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const matches = (text, pattern) => [...new Set([...text.matchAll(pattern)].map(([, it]) => it))];

/** One file of every installed package that has it. */
function inLibraries(file) {
  const { packages } = JSON.parse(readFileSync(join(ROOT, 'package-lock.json'), 'utf8'));
  const paths = Object.keys(packages)
    .filter((folder) => folder.includes('node_modules'))
    .map((folder) => join(ROOT, folder, file));
  return paths
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');
}

const blocked = () => matches(manifest(), /android:name="([^"]+)" tools:node="remove"/g);

test('Android is asked only for the network and for what reminders need', () => {
  const manifests = manifest() + inLibraries('android/src/main/AndroidManifest.xml');
  const asked = matches(manifests, /<uses-permission\s[^>]*android:name="([^"]+)"/g);
  expect(asked.filter((name) => !blocked().includes(name)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

// Their manifests come with the Android build, so a new version needs a look at what it asks for.
test.each([
  ['firebase-messaging:25.0.1', 'com.google.android.c2dm.permission.RECEIVE'],
  ['ShortcutBadger:1.1.22', 'android.permission.READ_APP_BADGE'],
  ['installreferrer:2.2', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
  ['biometric:1.1.0', 'android.permission.USE_BIOMETRIC'],
])('%s does not get %s', (library, permission) => {
  expect(matches(inLibraries('android/build.gradle'), /:([\w-]+:[\d.]+)/g)).toContain(library);
  expect(blocked()).toContain(permission);
});

test('no push service can start', () => {
  expect(manifest()).toContain('"firebase_messaging_auto_init_enabled" android:value="false"');
  expect(generated('android/app/build.gradle')).not.toContain('google-services');
  expect(generated('ios/AilePanosu/AilePanosu.entitlements')).toContain('<dict/>');
});

test('Android copies nothing to the cloud or to another phone', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  const [name] = matches(manifest(), /dataExtractionRules="@xml\/(\w+)"/g);
  const rules = generated(`android/app/src/main/res/xml/${name}.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(matches(rules.split(way)[1], /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  }
});

test('iOS is asked only for the home network, and keeps the cache out of iCloud', () => {
  const settings = generated('ios/AilePanosu/Info.plist');
  expect(matches(settings, /(\w+UsageDescription|UIBackgroundModes)/g)).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(settings).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
});

test('the iOS project has the scene life cycle, without which iOS 27 does not launch it', () => {
  expect(generated('ios/AilePanosu/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
  );
  expect(generated('ios/AilePanosu/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

function networkRules(sourceSet) {
  const [name] = matches(manifest(), /networkSecurityConfig="@xml\/(\w+)"/g);
  return generated(`android/app/src/${sourceSet}/res/xml/${name}.xml`);
}

test('Android trusts a certificate of its user’s for the home server, and for no other', () => {
  const [forAll, ...forDomains] = networkRules('main').split('<domain-config>');
  expect(forAll).not.toContain('certificates');
  expect(matches(forDomains.join(), /<domain .*?>(.*?)</g)).toEqual([HOME_HOST]);
  expect(forDomains[0]).toContain('<certificates src="user"/>');
});

test('neither system lets plain HTTP out to the internet', () => {
  expect(manifest()).not.toContain('usesCleartextTraffic');
  const cleartextIn = (sourceSet) =>
    matches(networkRules(sourceSet), /cleartextTrafficPermitted="(\w+)/g);
  expect(['main', 'debug'].map(cleartextIn)).toEqual([['false'], ['true']]);
  expect(generated('ios/AilePanosu/Info.plist')).toContain(
    '<key>NSAllowsArbitraryLoads</key><false/>',
  );
});
