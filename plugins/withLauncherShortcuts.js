const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const { createNamedElement, setNamedElement } = require('./androidManifest');
const quickAddActions = require('../src/constants/quickAddActions.json');

const ANDROID_NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
// Launchers show no more than this.
const MAX_SHORTCUT_COUNT = 4;

const SHORTCUTS = Object.entries(quickAddActions)
  .slice(0, MAX_SHORTCUT_COUNT)
  .map(([kind, action]) => ({ ...action, kind, resourceName: `shortcut_${kind}` }));

function createShortcutElement(config, { kind, resourceName }) {
  const intentAttributes = {
    'android:action': 'android.intent.action.VIEW',
    'android:data': `${config.scheme}://new/${kind}`,
    'android:targetPackage': config.android.package,
    'android:targetClass': `${config.android.package}.MainActivity`,
  };
  return {
    $: {
      'android:shortcutId': kind,
      'android:icon': `@drawable/${resourceName}`,
      'android:shortcutShortLabel': `@string/${resourceName}`,
    },
    intent: [{ $: intentAttributes }],
  };
}

/** `iconPath`, which is in a box of 24, centred on a disc of 48. */
function createIconElement(config, { iconPath }) {
  const discAttributes = {
    'android:pathData': 'M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0',
    'android:fillColor': config.android.adaptiveIcon.backgroundColor,
  };
  const strokeAttributes = {
    'android:pathData': iconPath,
    'android:strokeColor': '#FFFFFF',
    'android:strokeWidth': '1.5',
    'android:strokeLineCap': 'round',
    'android:strokeLineJoin': 'round',
  };
  return {
    $: {
      ...ANDROID_NAMESPACE,
      'android:width': '48dp',
      'android:height': '48dp',
      'android:viewportWidth': '48',
      'android:viewportHeight': '48',
    },
    path: [{ $: discAttributes }],
    group: [
      {
        $: { 'android:translateX': '12', 'android:translateY': '12' },
        path: [{ $: strokeAttributes }],
      },
    ],
  };
}

function withShortcutFiles(config) {
  async function writeResources(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
    const shortcut = SHORTCUTS.map((item) => createShortcutElement(config, item));
    await XML.writeXMLAsync({
      path: path.join(directory, 'xml/shortcuts.xml'),
      xml: { shortcuts: { $: ANDROID_NAMESPACE, shortcut } },
    });
    for (const item of SHORTCUTS) {
      await XML.writeXMLAsync({
        path: path.join(directory, `drawable/${item.resourceName}.xml`),
        xml: { vector: createIconElement(config, item) },
      });
    }
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeResources]);
}

function withShortcutLabels(config) {
  return withStringsXml(config, (stringsConfig) => {
    const items = SHORTCUTS.map(({ resourceName, label }) =>
      AndroidConfig.Resources.buildResourceItem({ name: resourceName, value: label }),
    );
    stringsConfig.modResults = AndroidConfig.Strings.setStringItem(items, stringsConfig.modResults);
    return stringsConfig;
  });
}

function withShortcutMetadata(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    setNamedElement(
      AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults),
      'meta-data',
      createNamedElement('android.app.shortcuts', { 'android:resource': '@xml/shortcuts' }),
    );
    return manifestConfig;
  });
}

/** Adds the shortcuts that Android shows on a long press of the app's icon. */
module.exports = function withLauncherShortcuts(config) {
  return withPlugins(config, [withShortcutFiles, withShortcutLabels, withShortcutMetadata]);
};
