import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { expo as appConfig } from '../../app.json';
import { assertFileContains } from './assertFileContains';
import { EXPECTED_COLORS } from './expectedColors';

type Permission = { name: string; isRemoved: boolean };

function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((relativePath) =>
    path.join(directory, relativePath),
  );
}

async function readPermissions(manifestPath: string): Promise<Permission[]> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const elements = [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

async function readRequestedPermissions(manifestPath: string): Promise<string[]> {
  const permissions = await readPermissions(manifestPath);
  return permissions.filter(({ isRemoved }) => !isRemoved).map(({ name }) => name);
}

async function assertNoPermissionRequested(manifestPath: string): Promise<void> {
  const names = await readRequestedPermissions(manifestPath);
  assert.deepEqual(names, [], `The main manifest requests ${names.join(', ')}`);
}

async function assertLibraryPermissionsRemoved(
  manifestPath: string,
  librariesDirectory: string,
): Promise<void> {
  const mainPermissions = await readPermissions(manifestPath);
  const libraryManifestPaths = listFilePaths(librariesDirectory).filter(
    (filePath) => path.basename(filePath) === 'AndroidManifest.xml',
  );
  assert.ok(libraryManifestPaths.length > 0, `No AndroidManifest.xml in ${librariesDirectory}`);

  for (const libraryManifestPath of libraryManifestPaths) {
    for (const name of await readRequestedPermissions(libraryManifestPath)) {
      assert.ok(
        mainPermissions.some((permission) => permission.name === name && permission.isRemoved),
        `${libraryManifestPath} requests ${name}; add it to android.blockedPermissions in app.json`,
      );
    }
  }
}

async function assertDebugBuildsRequestInternet(sourceDirectory: string): Promise<void> {
  for (const buildType of ['debug', 'debugOptimized']) {
    const names = await readRequestedPermissions(
      path.join(sourceDirectory, buildType, 'AndroidManifest.xml'),
    );
    assert.ok(
      names.includes('android.permission.INTERNET'),
      `The ${buildType} manifest does not request INTERNET, which Metro needs`,
    );
  }
}

function assertBackupDisabled(manifestPath: string, resourceDirectory: string): void {
  assertFileContains(manifestPath, 'android:allowBackup="false"');
  assertFileContains(manifestPath, 'android:dataExtractionRules="@xml/data_extraction_rules"');
  for (const section of ['cloud-backup', 'device-transfer']) {
    // MMKV writes to the "file" domain.
    assertFileContains(
      path.join(resourceDirectory, 'xml/data_extraction_rules.xml'),
      `<${section}> <exclude domain="root" path="."/> <exclude domain="file" path="."/>`,
    );
  }
}

function assertIdentifierAndVersion(buildScriptPath: string): void {
  assertFileContains(buildScriptPath, `applicationId '${appConfig.android.package}'`);
  assertFileContains(
    buildScriptPath,
    `versionCode ${appConfig.android.versionCode} versionName "${appConfig.version}"`,
  );
}

function assertWindowBehavior(manifestPath: string): void {
  assertFileContains(manifestPath, 'android:screenOrientation="portrait"');
  assertFileContains(manifestPath, 'android:enableOnBackInvokedCallback="false"');
}

function assertAdaptiveIconLayers(resourceDirectory: string): void {
  for (const layer of ['background', 'foreground', 'monochrome']) {
    assertFileContains(
      path.join(resourceDirectory, 'mipmap-anydpi-v26/ic_launcher.xml'),
      `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`,
    );
  }
}

function assertThemeColors(resourceDirectory: string): void {
  const stylesPath = path.join(resourceDirectory, 'values/styles.xml');
  assertFileContains(stylesPath, '<style name="AppTheme" parent="Theme.AppCompat.DayNight');
  assertFileContains(stylesPath, '"android:windowBackground">@color/windowBackground<');
  assertFileContains(stylesPath, '"colorAccent">@color/colorPrimary<');

  const colorsByDirectory = { values: EXPECTED_COLORS.light, 'values-night': EXPECTED_COLORS.dark };
  for (const [directory, { background, primary }] of Object.entries(colorsByDirectory)) {
    const colorsPath = path.join(resourceDirectory, directory, 'colors.xml');
    assertFileContains(colorsPath, `<color name="windowBackground">${background}</color>`);
    assertFileContains(colorsPath, `<color name="colorPrimary">${primary}</color>`);
  }
}

function assertPlainLaunchScreen(resourceDirectory: string): void {
  assertFileContains(
    path.join(resourceDirectory, 'values/styles.xml'),
    '<style name="Theme.App.SplashScreen" parent="AppTheme"/>',
  );
  const artworkPaths = listFilePaths(resourceDirectory).filter((filePath) =>
    /splashscreen_logo|ic_launcher_background\.xml/.test(filePath),
  );
  assert.deepEqual(artworkPaths, [], `Template artwork remains: ${artworkPaths.join(', ')}`);
}

/** Asserts the privacy and identity rules on the android/ directory in `projectRoot`. */
export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const sourceDirectory = path.join(projectRoot, 'android/app/src');
  const manifestPath = path.join(sourceDirectory, 'main/AndroidManifest.xml');
  const resourceDirectory = path.join(sourceDirectory, 'main/res');

  await assertNoPermissionRequested(manifestPath);
  await assertLibraryPermissionsRemoved(manifestPath, path.join(projectRoot, 'node_modules'));
  await assertDebugBuildsRequestInternet(sourceDirectory);
  assertBackupDisabled(manifestPath, resourceDirectory);
  assertIdentifierAndVersion(path.join(projectRoot, 'android/app/build.gradle'));
  assertWindowBehavior(manifestPath);
  assertAdaptiveIconLayers(resourceDirectory);
  assertThemeColors(resourceDirectory);
  assertPlainLaunchScreen(resourceDirectory);
}
