import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

const EXCLUSION_SWIFT_SOURCE = `\
    do {
      var storageURL = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: storageURL, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try storageURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents/mmkv from backup: %@", error.localizedDescription)
    }`;

/**
 * Excludes MMKV's directory, Documents/mmkv, from iCloud and computer backups. The Swift code runs
 * on every launch, before React Native starts and MMKV writes its first file.
 */
export default function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SWIFT_SOURCE,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}
