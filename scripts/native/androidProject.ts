import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { DomUtils, parseDocument } from 'htmlparser2';

const MAIN_DIRECTORY = 'android/app/src/main';

/** docs/phones.md gives the use of each. */
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'READ_CALENDAR',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

type XmlParent = Pick<ReturnType<typeof parseDocument>, 'children'>;

function readXml(filePath: string): XmlParent {
  return parseDocument(readFileSync(filePath, 'utf8'), { xmlMode: true });
}

function listElements(parent: XmlParent, tag: string) {
  return DomUtils.getElementsByTagName(tag, parent.children);
}

function listAttributeValues(parent: XmlParent, tag: string, attribute = 'android:name') {
  return listElements(parent, tag).map(({ attribs }) => attribs[attribute]);
}

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function getElement(tag: string, nameSuffix: string) {
  const element = listElements(manifest, tag).find(({ attribs }) =>
    attribs['android:name']?.endsWith(nameSuffix),
  );
  assert(element, `The manifest has no <${tag}> named ${nameSuffix}.`);
  return element;
}

/** The manifests that Gradle merges from npm packages. Those of Maven libraries are not here. */
function readLibraryManifests(): XmlParent[] {
  const lockFile = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object };
  return Object.keys(lockFile.packages)
    .flatMap((directory) => [
      `${directory}/android/src/main/AndroidManifest.xml`,
      `${directory}/android/src/main/AndroidManifestNew.xml`,
    ])
    .filter((filePath) => existsSync(filePath))
    .map(readXml);
}

void test('Android: the app and its libraries ask only for the permissions that it uses', () => {
  const removedNames = listElements(manifest, 'uses-permission')
    .filter(({ attribs }) => attribs['tools:node'] === 'remove')
    .map(({ attribs }) => attribs['android:name']);
  const names = [manifest, ...readLibraryManifests()]
    .flatMap((document) => listAttributeValues(document, 'uses-permission'))
    .filter((name) => !removedNames.includes(name));

  assert.deepEqual([...new Set(names)].sort(), EXPECTED_PERMISSIONS);
});

void test('Android: cloud backup is off', () => {
  assert.equal(
    getElement('application', 'MainApplication').attribs['android:allowBackup'],
    'false',
  );
});

void test('Android: ML Kit cannot report usage', () => {
  const elements = [
    getElement('service', 'TransportBackendDiscovery'),
    getElement('service', 'JobInfoSchedulerService'),
    getElement('receiver', 'AlarmManagerSchedulerBroadcastReceiver'),
  ];
  for (const { attribs } of elements) assert.equal(attribs['tools:node'], 'remove');
});

void test('Android: the app rotates and shares the screen', () => {
  const { attribs } = getElement('activity', 'MainActivity');

  assert.equal(attribs['android:screenOrientation'], 'unspecified');
  assert.notEqual(attribs['android:resizeableActivity'], 'false');
  assert.match(attribs['android:configChanges'] ?? '', /smallestScreenSize/);
});

void test('Android: CaptureActivity receives shares and dictated notes', () => {
  const actions = listAttributeValues(getElement('activity', 'CaptureActivity'), 'action');

  assert(actions.includes('android.intent.action.SEND'));
  assert(actions.includes('android.intent.action.SEND_MULTIPLE'));
  assert(actions.includes('com.google.android.gms.actions.CREATE_NOTE'));
});

void test('Android: a capture link opens CaptureActivity without a chooser', () => {
  const getLinkPriorities = (activityName: string) =>
    listElements(getElement('activity', activityName), 'intent-filter')
      .filter((filter) =>
        listAttributeValues(filter, 'data', 'android:scheme').includes('daystrand'),
      )
      .map(({ attribs }) => Number(attribs['android:priority'] ?? 0));

  assert.deepEqual(getLinkPriorities('CaptureActivity'), [0]);
  assert.deepEqual(getLinkPriorities('MainActivity'), [-1]);
});

void test('Android: the launcher shortcuts open new entries', () => {
  const { attribs } = getElement('meta-data', 'android.app.shortcuts');
  const shortcuts = readXml(`${MAIN_DIRECTORY}/res/${attribs['android:resource']?.slice(1)}.xml`);

  assert.deepEqual(
    listAttributeValues(shortcuts, 'intent', 'android:data'),
    ['note', 'journal', 'checklist', 'block'].map((kind) => `daystrand://new/${kind}`),
  );
});

void test('Android: both widgets have a receiver and its class', () => {
  for (const name of ['Today', 'QuickAdd']) {
    const actions = listAttributeValues(getElement('receiver', `.widget.${name}`), 'action');

    assert(actions.includes('android.appwidget.action.APPWIDGET_UPDATE'));
    assert(existsSync(`${MAIN_DIRECTORY}/java/app/daystrand/widget/${name}.java`));
  }
});

void test('Android: no content provider is open to other apps', () => {
  const closedAuthorities = listElements(manifest, 'provider')
    .filter(({ attribs }) => attribs['android:exported'] === 'false')
    .map(({ attribs }) => attribs['android:authorities']);
  const exportedAuthorities = [manifest, ...readLibraryManifests()]
    .flatMap((document) => listElements(document, 'provider'))
    .filter(({ attribs }) => attribs['android:exported'] === 'true')
    .map(({ attribs }) => attribs['android:authorities'])
    .filter((authority) => !closedAuthorities.includes(authority));

  assert.deepEqual(exportedAuthorities, []);
});
