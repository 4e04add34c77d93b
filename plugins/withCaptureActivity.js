const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { createNamedElement, setNamedElement } = require('./androidManifest');

function createIntentFilter({ actions, categories = [], data }) {
  return {
    action: actions.map((name) => createNamedElement(name)),
    category: ['DEFAULT', ...categories].map((name) =>
      createNamedElement(`android.intent.category.${name}`),
    ),
    data: data ? [{ $: data }] : [],
  };
}

// Only links are BROWSABLE, so a web page cannot send the other intents.
const INTENT_FILTERS = [
  {
    actions: ['android.intent.action.VIEW'],
    categories: ['BROWSABLE'],
    data: { 'android:scheme': 'daystrand', 'android:host': 'add' },
  },
  {
    actions: ['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE'],
    data: { 'android:mimeType': '*/*' },
  },
  { actions: ['com.google.android.gms.actions.CREATE_NOTE'], data: { 'android:mimeType': '*/*' } },
  { actions: ['com.google.android.gms.actions.CREATE_NOTE', 'android.intent.action.CREATE_NOTE'] },
];

const ACTIVITY_ATTRIBUTES = {
  'android:exported': 'true',
  'android:excludeFromRecents': 'true',
  'android:taskAffinity': '',
  'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  'android:configChanges':
    'keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode',
};

/** The main activity takes every daystrand:// link, and Android asks which of two equals to open. */
function lowerLinkPriority(mainActivity) {
  for (const filter of mainActivity['intent-filter']) {
    if (filter.data) filter.$ = { ...filter.$, 'android:priority': '-1' };
  }
}

/** Declares native/modules/CaptureActivity.kt. */
module.exports = function withCaptureActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const activity = createNamedElement(
      'app.daystrand.modules.CaptureActivity',
      ACTIVITY_ATTRIBUTES,
      { 'intent-filter': INTENT_FILTERS.map(createIntentFilter) },
    );
    setNamedElement(application, 'activity', activity);
    lowerLinkPriority(AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults));
    return manifestConfig;
  });
};
