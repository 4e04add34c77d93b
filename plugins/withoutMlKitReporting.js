const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { createNamedElement, setNamedElement } = require('./androidManifest');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** The `android:name` of each element to remove from the merged manifest, by tag. */
const REMOVED_ELEMENTS = {
  // Without a backend, the transport library drops each event before storing it.
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
  // This makes Play services download its own scanner, which the app does not use.
  'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

/** Stops ML Kit, which expo-camera scans with on Android, from uploading usage data to Google. */
module.exports = function withoutMlKitReporting(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    for (const [tag, names] of Object.entries(REMOVED_ELEMENTS)) {
      for (const name of names) {
        setNamedElement(application, tag, createNamedElement(name, { 'tools:node': 'remove' }));
      }
    }
    return manifestConfig;
  });
};
