import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { expo as appConfig } from '../../app.json';
import { assertFileContains } from './assertFileContains';
import { EXPECTED_COLORS } from './expectedColors';

type ColorSet = {
  colors: {
    appearances?: { value: string }[];
    color: { components: { red: string; green: string; blue: string } };
  }[];
};

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function assertPlistValue(plistPath: string, key: string, expectedXml: string): void {
  assertFileContains(plistPath, `<key>${key}</key> ${expectedXml}`);
}

function assertNoPlistKey(plistPath: string, keyPattern: RegExp): void {
  const key = keyPattern.exec(readFileSync(plistPath, 'utf8'))?.[0];
  assert.equal(key, undefined, `${plistPath} must not contain ${key}`);
}

function assertBackupExcluded(appDelegatePath: string): void {
  assertFileContains(appDelegatePath, 'URL.documentsDirectory.appendingPathComponent("mmkv"');
  assertFileContains(appDelegatePath, 'resourceValues.isExcludedFromBackup = true');
  assertFileContains(appDelegatePath, 'try storageURL.setResourceValues(resourceValues)');
}

function assertIdentifierAndVersion(plistPath: string, xcodeProjectPath: string): void {
  const { version, ios } = appConfig;
  assertFileContains(xcodeProjectPath, `PRODUCT_BUNDLE_IDENTIFIER = "${ios.bundleIdentifier}";`);
  assertPlistValue(plistPath, 'CFBundleShortVersionString', `<string>${version}</string>`);
  assertPlistValue(plistPath, 'CFBundleVersion', `<string>${ios.buildNumber}</string>`);
}

function assertPortraitPhoneOnly(plistPath: string, xcodeProjectPath: string): void {
  assertFileContains(xcodeProjectPath, 'TARGETED_DEVICE_FAMILY = "1";');
  assertPlistValue(
    plistPath,
    'UISupportedInterfaceOrientations',
    `<array>
      <string>UIInterfaceOrientationPortrait</string>
      <string>UIInterfaceOrientationPortraitUpsideDown</string>
    </array>`,
  );
}

function assertLaunchScreenUsesColorSet(plistPath: string, appDelegatePath: string): void {
  assertNoPlistKey(plistPath, /UILaunchStoryboardName/);
  assertPlistValue(
    plistPath,
    'UILaunchScreen',
    '<dict> <key>UIColorName</key> <string>LaunchBackground</string> </dict>',
  );
  assertFileContains(appDelegatePath, 'backgroundColor = UIColor(named: "LaunchBackground")');
}

function assertLaunchColors(assetDirectory: string): void {
  const colorSetPath = path.join(assetDirectory, 'LaunchBackground.colorset/Contents.json');
  const colorSet: ColorSet = JSON.parse(readFileSync(colorSetPath, 'utf8'));
  const actualColors = colorSet.colors.map(({ appearances, color }) => {
    const { red, green, blue } = color.components;
    return {
      appearance: appearances?.[0]?.value ?? 'light',
      launchBackground: `#${red}${green}${blue}`.replaceAll('0x', ''),
    };
  });
  assert.deepEqual(actualColors, [
    { appearance: 'light', launchBackground: EXPECTED_COLORS.light.background },
    { appearance: 'dark', launchBackground: EXPECTED_COLORS.dark.background },
  ]);
}

function assertOpaqueIcon(assetDirectory: string): void {
  const iconPath = path.join(assetDirectory, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png');
  const colorType = readFileSync(iconPath).readUInt8(PNG_COLOR_TYPE_OFFSET);
  assert.equal(colorType, PNG_COLOR_TYPE_RGB, `${iconPath} must have no alpha channel`);
}

/** Asserts the privacy and identity rules on the ios/ directory in `projectRoot`. */
export function checkIosProject(projectRoot: string): void {
  const sourceDirectory = path.join(projectRoot, 'ios', appConfig.name);
  const xcodeProjectPath = path.join(`${sourceDirectory}.xcodeproj`, 'project.pbxproj');
  const plistPath = path.join(sourceDirectory, 'Info.plist');
  const appDelegatePath = path.join(sourceDirectory, 'AppDelegate.swift');
  const assetDirectory = path.join(sourceDirectory, 'Images.xcassets');

  assertNoPlistKey(plistPath, /\w+UsageDescription/);
  assertBackupExcluded(appDelegatePath);
  assertIdentifierAndVersion(plistPath, xcodeProjectPath);
  assertPortraitPhoneOnly(plistPath, xcodeProjectPath);
  assertPlistValue(plistPath, 'UIUserInterfaceStyle', '<string>Automatic</string>');
  assertLaunchScreenUsesColorSet(plistPath, appDelegatePath);
  assertLaunchColors(assetDirectory);
  assertOpaqueIcon(assetDirectory);
}
