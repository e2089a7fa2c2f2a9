import { INVITATION_PATH, PAGE_PATHS } from '@rackmates/core/models/linkPaths';
import { execFile } from 'node:child_process';
import { cp, glob, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';

const API_URL = 'https://api.rackmates.example';
const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';

const runCommand = promisify(execFile);
const workspaceDirectory = await mkdtemp(join(tmpdir(), 'rackmates-prebuild-'));
const projectDirectory = join(workspaceDirectory, 'mobile');

const readProjectFile = (path: string) => readFile(join(projectDirectory, path), 'utf8');
const listMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, match]) => match).sort();

async function runAutolinking(command: string, platform: string) {
  const { stdout } = await runCommand(
    'npx',
    ['expo-modules-autolinking', command, '--json', '--platform', platform],
    { cwd: 'mobile' },
  );
  return JSON.parse(stdout);
}

async function listAutolinkedPackages(platform: string) {
  return Object.keys((await runAutolinking('react-native-config', platform)).dependencies);
}

beforeAll(async () => {
  await cp('mobile', projectDirectory, {
    recursive: true,
    filter: (path) => !/^mobile\/(ios|android)$/.test(path),
  });
  await symlink(resolve('node_modules'), join(workspaceDirectory, 'node_modules'));
  await runCommand(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: API_URL,
    },
  });
});
afterAll(() => rm(workspaceDirectory, { recursive: true, force: true }));

test('the only iOS entitlements are the associated domain, HealthKit and time-sensitive notifications', async () => {
  const entitlements = await readProjectFile('ios/Rackmates/Rackmates.entitlements');
  expect(listMatches(entitlements, /<key>(.+?)<\/key>/g)).toEqual([
    'com.apple.developer.associated-domains',
    'com.apple.developer.healthkit',
    TIME_SENSITIVE_ENTITLEMENT,
  ]);
  expect(entitlements).toContain('<string>applinks:api.rackmates.example</string>');
});

test("Android verifies and opens the server's invitation and sign-in links only", async () => {
  const manifest = await readProjectFile(ANDROID_MANIFEST_PATH);
  const [filter] = listMatches(
    manifest,
    /<intent-filter android:autoVerify="true"(.+?)<\/intent-filter>/gs,
  );
  expect(filter).toContain('android:scheme="https" android:host="api.rackmates.example"');
  expect(listMatches(filter, /android:path\w*="(.+?)"/g)).toEqual([
    INVITATION_PATH.replace(':token', ''),
    PAGE_PATHS.signInLink,
  ]);
});

test('Info.plist has the URL scheme, our own text for each permission and the background task', async () => {
  const plist = await readProjectFile('ios/Rackmates/Info.plist');
  const expectedNames = [
    'Calendars',
    'CalendarsFullAccess',
    'Camera',
    'HealthShare',
    'HealthUpdate',
    'PhotoLibrary',
  ];
  expect(listMatches(plist, /<key>NS(\w+)UsageDescription<\/key>\s*<string>Rackmates /g)).toEqual(
    expectedNames,
  );
  // expo-dev-client adds the local network key, and a build phase that strips it from release builds.
  expect(listMatches(plist, /<key>NS(?!LocalNetwork)(\w+)UsageDescription<\/key>/g)).toEqual(
    expectedNames,
  );
  expect(plist).toContain('<string>rackmates</string>');
  const [backgroundModes] = listMatches(plist, /<key>UIBackgroundModes<\/key>(.*?)<\/array>/gs);
  expect(listMatches(backgroundModes, /<string>(.+)<\/string>/g).sort()).toEqual([
    'fetch',
    'processing',
  ]);
  expect(plist).toContain('com.expo.modules.backgroundtask.processing');
});

test('the Xcode project embeds the watch app as a companion', async () => {
  const project = await readProjectFile('ios/Rackmates.xcodeproj/project.pbxproj');
  for (const expectedText of [
    'PRODUCT_BUNDLE_IDENTIFIER = app.rackmates.watchkitapp;',
    'INFOPLIST_KEY_WKCompanionAppBundleIdentifier = app.rackmates;',
    'SDKROOT = watchos;',
    'Embed Watch Content',
    '../targets/watch',
  ]) {
    expect(project).toContain(expectedText);
  }
});

test('the watch app has the version of the phone app, which the App Store requires', async () => {
  const { version } = JSON.parse(await readProjectFile('app.json')).expo;
  const project = await readProjectFile('ios/Rackmates.xcodeproj/project.pbxproj');
  expect(listMatches(project, /MARKETING_VERSION = (.+);/g)).toEqual(Array(4).fill(version));
});

test('the Android manifest requests only the permissions in use, and handles the URL scheme', async () => {
  const manifest = await readProjectFile(ANDROID_MANIFEST_PATH);
  expect(
    listMatches(
      manifest,
      /<uses-permission android:name="android\.permission\.([^"]+)"(?![^>]*tools:node="remove")/g,
    ),
  ).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
    // expo-image-picker needs it for the camera before Android 10.
    'WRITE_EXTERNAL_STORAGE',
    'health.WRITE_EXERCISE',
  ]);
  expect(manifest).toContain('<data android:scheme="rackmates"/>');
});

test('libraries merge in only the permissions for network state and for reminders after a reboot', async () => {
  const listPermissions = (manifest: string) =>
    listMatches(manifest, /<uses-permission\s+android:name="([^"]+)"/g);
  const declaredOrRemoved = listPermissions(await readProjectFile(ANDROID_MANIFEST_PATH));
  const libraryManifests = await Array.fromAsync(
    glob('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml'),
    (path) => readFile(path, 'utf8'),
  );
  expect(
    new Set(libraryManifests.flatMap(listPermissions)).difference(new Set(declaredOrRemoved)),
  ).toEqual(
    new Set([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]),
  );
});

test('the privacy link of Health Connect opens the privacy policy', async () => {
  const activityName = 'app.rackmates.health.PrivacyPolicyActivity';
  const manifest = await readProjectFile(ANDROID_MANIFEST_PATH);
  const listHandlers = (action: string) =>
    manifest.split('<activity').filter((element) => element.includes(action));
  expect(listHandlers('ACTION_SHOW_PERMISSIONS_RATIONALE')).toEqual([
    expect.stringContaining(`android:name="${activityName}"`),
  ]);
  expect(listHandlers('action.VIEW_PERMISSION_USAGE')).toEqual([
    expect.stringContaining(`android:targetActivity="${activityName}"`),
  ]);
  expect(
    await readProjectFile(`android/app/src/main/java/${activityName.replaceAll('.', '/')}.kt`),
  ).toContain(`Uri.parse("${API_URL}${PAGE_PATHS.privacy}")`);
});

test('the Android manifest removes the metrics transport of ML Kit', async () => {
  expect(await readProjectFile(ANDROID_MANIFEST_PATH)).toContain(
    '<service android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery" tools:node="remove"/>',
  );
});

test('Gradle has the minimum SDK of Health Connect and the raised storage limit', async () => {
  expect((await readProjectFile('android/gradle.properties')).split('\n')).toEqual(
    expect.arrayContaining(['android.minSdkVersion=26', 'AsyncStorage_db_size_in_MB=64']),
  );
});

test("the watch's rest alert is time-sensitive, and its target has the entitlement", async () => {
  const project = await readProjectFile('ios/Rackmates.xcodeproj/project.pbxproj');
  const entitlementsPath = listMatches(project, /CODE_SIGN_ENTITLEMENTS = "?(.+?)"?;/g).find(
    (path) => /watch/i.test(path),
  );
  expect(await readProjectFile(`ios/${entitlementsPath}`)).toContain(TIME_SENSITIVE_ENTITLEMENT);
  expect(await readProjectFile('targets/watch/RestAlert.swift')).toContain(
    'content.interruptionLevel = .timeSensitive',
  );
});

test('right-to-left layout is disabled on both platforms', async () => {
  expect(await readProjectFile(ANDROID_MANIFEST_PATH)).toContain('android:supportsRtl="false"');
  expect(await readProjectFile('ios/Rackmates/Info.plist')).toMatch(
    /<key>ExpoLocalization_supportsRTL<\/key>\s*<false\/>/,
  );
});

test('OkHttp gets a connect timeout and a ping interval before React Native loads', async () => {
  expect(
    await readProjectFile('android/app/src/main/java/app/rackmates/MainApplication.kt'),
  ).toMatch(
    /\.connectTimeout\(5, .+\.pingInterval\(20, .+\.setOkHttpClientFactory .+loadReactNative\(this\)/s,
  );
});

test('react-native-watch-connectivity is autolinked on iOS only, and ML Kit on Android only', async () => {
  const androidPackages = await listAutolinkedPackages('android');
  expect(androidPackages).toContain('react-native-health-connect');
  expect(androidPackages).toContain('@react-native-ml-kit/text-recognition');
  expect(androidPackages).not.toContain('react-native-watch-connectivity');
  const iosPackages = await listAutolinkedPackages('ios');
  expect(iosPackages).toContain('react-native-watch-connectivity');
  expect(iosPackages).not.toContain('@react-native-ml-kit/text-recognition');
});

test('the local Vision module is autolinked on iOS', async () => {
  const { modules } = await runAutolinking('resolve', 'apple');
  const visionModule = modules.find(({ packageName }) => packageName === 'vision-text-recognizer');
  expect(visionModule.pods).toMatchObject([{ podName: 'VisionTextRecognizer' }]);
  expect(JSON.stringify(visionModule.modules)).toContain('"VisionTextRecognizerModule"');
});
