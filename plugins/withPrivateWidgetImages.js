const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { createNamedElement, setNamedElement } = require('./androidManifest');

const HOME_CATEGORY = 'android.intent.category.HOME';

const PROVIDER = createNamedElement('com.reactnativeandroidwidget.RNWidgetImageProvider', {
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:exported': 'false',
  'android:grantUriPermissions': 'true',
  'tools:replace': 'android:exported',
});

const LAUNCHER_INTENT = {
  action: [createNamedElement('android.intent.action.MAIN')],
  category: [createNamedElement(HOME_CATEGORY)],
};

/**
 * react-native-android-widget lets every app read the pictures of the widgets. This closes its
 * provider, and native/modules/WidgetHost.kt opens it to the launcher alone.
 */
module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const document = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);
    setNamedElement(application, 'provider', PROVIDER);

    const [queries] = document.manifest.queries;
    const otherIntents = queries.intent.filter(
      (intent) => intent.category?.[0].$['android:name'] !== HOME_CATEGORY,
    );
    queries.intent = [...otherIntents, LAUNCHER_INTENT];
    return manifestConfig;
  });
};
