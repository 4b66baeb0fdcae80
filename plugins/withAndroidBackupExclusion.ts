import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

const RULES_RESOURCE = 'xml/data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function withRulesFile(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
      await XML.writeXMLAsync({
        path: path.join(platformProjectRoot, `app/src/main/res/${RULES_RESOURCE}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
      });
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });
}

/**
 * Excludes app data from cloud backup and device-to-device transfer. From Android 12 on,
 * `allowBackup="false"` no longer prevents the transfer.
 */
export default function withAndroidBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withRulesAttribute(withRulesFile(config));
}
