import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

async function addInternetPermission(manifestPath: string): Promise<void> {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  manifest['uses-permission'] = [
    ...otherPermissions,
    // tools:node="replace" discards the main manifest's tools:node="remove" entry.
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
}

/**
 * Restores INTERNET in debug builds, which load the bundle from Metro.
 * `android.blockedPermissions` alone removes it from every build type.
 */
export default function withAndroidDebugInternet(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
}
