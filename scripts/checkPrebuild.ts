import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { darkPalette, lightPalette } from '../consts/palette';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const APP_IDENTIFIER = 'com.subcool608.app';

const EXPECTED_RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  // For the Play Billing Library's dependencies. The app's own code makes no request.
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];
const EXPECTED_CONFIG_CHANGES = [
  'orientation',
  'screenSize',
  'smallestScreenSize',
  'screenLayout',
  'density',
  'uiMode',
  'locale',
];
const EXPECTED_ORIENTATIONS = ['Portrait', 'PortraitUpsideDown', 'LandscapeLeft', 'LandscapeRight']
  .map(orientation => `<string>UIInterfaceOrientation${orientation}</string>`)
  .join('');

function runPrebuild(temporaryDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, input), path.join(temporaryDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(temporaryDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: temporaryDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

/** Asserts that the file has each of `expectedFragments`, ignoring whitespace between XML tags. */
function assertFileContains(filePath: string, ...expectedFragments: string[]): void {
  const contents = readFileSync(filePath, 'utf8').replace(/>\s+</g, '><');
  for (const fragment of expectedFragments) {
    assert(contents.includes(fragment), `${filePath} does not contain ${fragment}`);
  }
}

async function checkAndroidManifest(sourceDirectory: string): Promise<void> {
  const { Manifest } = AndroidConfig;
  const mainManifest = await Manifest.readAndroidManifestAsync(
    `${sourceDirectory}/main/AndroidManifest.xml`,
  );

  const permissions = mainManifest.manifest['uses-permission'] ?? [];
  const removedNames = permissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const requestedNames = permissions
    .map(({ $ }) => $['android:name'])
    .filter(name => !removedNames.includes(name));
  assert.deepEqual(requestedNames.sort(), EXPECTED_RELEASE_PERMISSIONS);

  const activity = Manifest.getMainActivityOrThrow(mainManifest).$;
  assert.equal(activity['android:launchMode'], 'singleTop');
  assert.equal(activity['android:screenOrientation'], 'unspecified');
  const configChanges = activity['android:configChanges']?.split('|') ?? [];
  for (const expectedChange of EXPECTED_CONFIG_CHANGES) {
    assert(configChanges.includes(expectedChange), `android:configChanges lacks ${expectedChange}`);
  }

  assertFileContains(
    `${sourceDirectory}/main/AndroidManifest.xml`,
    'android:allowBackup="true"',
    'android:localeConfig="@xml/locales_config"',
    '"expo.modules.updates.ENABLED" android:value="false"',
  );
}

function checkAndroidProject(androidDirectory: string): void {
  const resourceDirectory = `${androidDirectory}/app/src/main/res`;
  const notificationIconPath = `${resourceDirectory}/drawable-xxxhdpi/notification_icon.png`;

  assertFileContains(`${androidDirectory}/gradle.properties`, 'AsyncStorage_db_size_in_MB=64');
  assertFileContains(`${androidDirectory}/app/build.gradle`, `applicationId '${APP_IDENTIFIER}'`);
  assertFileContains(`${resourceDirectory}/xml/locales_config.xml`, 'name="en"', 'name="es"');
  assertFileContains(
    `${resourceDirectory}/mipmap-anydpi-v26/ic_launcher.xml`,
    '<foreground',
    '<monochrome',
  );
  assertFileContains(
    `${resourceDirectory}/values/colors.xml`,
    `"splashscreen_background">${lightPalette.page}<`,
    `"iconBackground">${lightPalette.onPrimary}<`,
  );
  assertFileContains(
    `${resourceDirectory}/values-night/colors.xml`,
    `"splashscreen_background">${darkPalette.page}<`,
  );
  assert(existsSync(notificationIconPath), `${notificationIconPath} does not exist`);
}

function checkIosProject(temporaryDirectory: string): void {
  const infoPlistPath = IOSConfig.Paths.getInfoPlistPath(temporaryDirectory);
  assertFileContains(
    infoPlistPath,
    '<key>RCTAsyncStorageExcludeFromBackup</key><false/>',
    '<key>UIRequiresFullScreen</key><false/>',
    '<key>UIUserInterfaceStyle</key><string>Automatic</string>',
    '<key>CFBundleLocalizations</key><array><string>en</string><string>es</string></array>',
    `<key>UISupportedInterfaceOrientations</key><array>${EXPECTED_ORIENTATIONS}</array>`,
    `<key>UISupportedInterfaceOrientations~ipad</key><array>${EXPECTED_ORIENTATIONS}</array>`,
  );

  // expo-dev-client adds this key, and a build phase that deletes it from release builds.
  const permissionKeys = readFileSync(infoPlistPath, 'utf8').match(
    /\w+UsageDescription|UIBackgroundModes/g,
  );
  assert.deepEqual(permissionKeys, ['NSLocalNetworkUsageDescription']);

  assert.equal(
    IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(temporaryDirectory),
    APP_IDENTIFIER,
  );
  assertFileContains(
    IOSConfig.Paths.getPBXProjectPath(temporaryDirectory),
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );

  const entitlementsPath = IOSConfig.Entitlements.getEntitlementsPath(temporaryDirectory);
  assert(entitlementsPath, 'The iOS project has no entitlements file');
  assert.doesNotMatch(readFileSync(entitlementsPath, 'utf8'), /aps-environment/);
}

async function checkPrebuild(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'subcool-prebuild-'));
  try {
    runPrebuild(temporaryDirectory);
    await checkAndroidManifest(`${temporaryDirectory}/android/app/src`);
    checkAndroidProject(`${temporaryDirectory}/android`);
    checkIosProject(temporaryDirectory);
    console.log('The generated Android and iOS projects match the release configuration.');
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

checkPrebuild().catch(error => {
  console.error(error);
  process.exitCode = 1;
});
