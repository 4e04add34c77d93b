import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import plist from '@expo/plist';

const APP_TARGET = 'Daystrand';
const SHARE_TARGET = 'expo-sharing-extension';
const WIDGET_TARGET = 'ExpoWidgetsTarget';

function readPlist(filePath: string): Record<string, unknown> {
  // The parser's objects have no prototype, which strict comparison rejects.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8'))) as Record<string, unknown>;
}

const appInfo = readPlist(`ios/${APP_TARGET}/Info.plist`);
const project = readFileSync(`ios/${APP_TARGET}.xcodeproj/project.pbxproj`, 'utf8');

void test('iOS: the app asks only for the permissions that it uses', () => {
  const names = Object.keys(appInfo).flatMap(
    (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
  );

  assert.deepEqual(names.sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'FaceID',
    'LocalNetwork',
    'Microphone',
    'PhotoLibrary',
  ]);
});

void test('iOS: the only entitlement of each target is the app group, so there is no push', () => {
  for (const target of [APP_TARGET, SHARE_TARGET, WIDGET_TARGET]) {
    assert.deepEqual(readPlist(`ios/${target}/${target}.entitlements`), {
      'com.apple.security.application-groups': ['group.app.daystrand'],
    });
  }
});

void test('iOS: the background modes are those of the scheduled task', () => {
  assert.deepEqual(appInfo.UIBackgroundModes, ['fetch', 'processing']);
});

void test('iOS: an iPad rotates and shares the screen', () => {
  assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
  assert.equal(appInfo.UIRequiresFullScreen, false);
  assert.equal((appInfo['UISupportedInterfaceOrientations~ipad'] as string[]).length, 4);
});

void test('iOS: native/modules, with the App Intents, is compiled into the app', () => {
  assert.match(project, /fileSystemSynchronizedGroups = \([^)]*native\/modules/);
});

void test('iOS: the widget extension has both widgets', () => {
  const bundleSource = readFileSync(`ios/${WIDGET_TARGET}/index.swift`, 'utf8');

  assert.match(bundleSource, /\bToday\(\)/);
  assert.match(bundleSource, /\bQuickAdd\(\)/);
});

void test('iOS: the share extension accepts text, links, photos, videos and files', () => {
  const extensionInfo = readFileSync(`ios/${SHARE_TARGET}/Info.plist`, 'utf8');
  for (const contentType of ['Text', 'WebURL', 'Image', 'Movie', 'File']) {
    assert(extensionInfo.includes(`NSExtensionActivationSupports${contentType}`), contentType);
  }
});
