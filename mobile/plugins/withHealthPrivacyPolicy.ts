import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

type ActivityAlias = Required<AndroidConfig.Manifest.ManifestApplication>['activity-alias'][number];

const PACKAGE_NAME = 'app.rackmates.health';
const CLASS_NAME = 'PrivacyPolicyActivity';
const ACTIVITY_NAME = `${PACKAGE_NAME}.${CLASS_NAME}`;

function renderActivitySource(policyUrl: string): string {
  return `package ${PACKAGE_NAME}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse("${policyUrl}")))
    finish()
  }
}
`;
}

const withActivitySource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (projectConfig) => {
      const serverUrl = process.env.EXPO_PUBLIC_API_URL;
      if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL must be set for prebuild');
      const { platformProjectRoot } = projectConfig.modRequest;
      const directory = join(platformProjectRoot, 'app/src/main/java', ...PACKAGE_NAME.split('.'));
      const source = renderActivitySource(`${serverUrl.replace(/\/$/, '')}/privacy`);
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${CLASS_NAME}.kt`), source);
      return projectConfig;
    },
  ]);

const createNamedElements = (name: string) => [{ $: { 'android:name': name } }];

/** Health Connect starts this up to Android 13. */
const ACTIVITY: AndroidConfig.Manifest.ManifestActivity = {
  $: {
    'android:name': ACTIVITY_NAME,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: createNamedElements('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE') },
  ],
};

/** From Android 14, Health Connect shows no permission prompt without it. */
const ACTIVITY_ALIAS: ActivityAlias = {
  $: {
    'android:name': `${PACKAGE_NAME}.ViewPermissionUsageActivity`,
    'android:exported': 'true',
    'android:targetActivity': ACTIVITY_NAME,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: createNamedElements('android.intent.action.VIEW_PERMISSION_USAGE'),
      category: createNamedElements('android.intent.category.HEALTH_PERMISSIONS'),
    },
  ],
};

/**
 * Opens the privacy policy from the link in Health Connect's prompt, as Google Play requires.
 * The plugin of react-native-health-connect sends that link to the app's first screen.
 */
const withHealthPrivacyPolicy: ConfigPlugin = (config) =>
  withAndroidManifest(withActivitySource(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const { activity = [], 'activity-alias': aliases = [] } = application;
    if (activity.some(({ $ }) => $['android:name'] === ACTIVITY_NAME)) return manifestConfig;
    application.activity = [...activity, ACTIVITY];
    application['activity-alias'] = [...aliases, ACTIVITY_ALIAS];
    return manifestConfig;
  });

export default withHealthPrivacyPolicy;
