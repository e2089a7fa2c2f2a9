import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const METRICS_TRANSPORT =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** Removes the service through which ML Kit finds the backend for its usage metrics. */
const withoutMlKitMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = { 'android:name': METRICS_TRANSPORT, 'tools:node': 'remove' };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== METRICS_TRANSPORT),
      { $: attributes },
    ];
    return manifestConfig;
  });

export default withoutMlKitMetrics;
