import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidStyles, withDangerousMod } from 'expo/config-plugins';

const TEMPLATE_ARTWORK_PATHS = [
  'drawable/ic_launcher_background.xml',
  'drawable-mdpi/splashscreen_logo.png',
  'drawable-hdpi/splashscreen_logo.png',
  'drawable-xhdpi/splashscreen_logo.png',
  'drawable-xxhdpi/splashscreen_logo.png',
  'drawable-xxxhdpi/splashscreen_logo.png',
];

function withInheritedWindowBackground(config: ExpoConfig): ExpoConfig {
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.removeStylesItem({
      xml: modConfig.modResults,
      parent: { name: 'Theme.App.SplashScreen' },
      name: 'android:windowBackground',
    });
    return modConfig;
  });
}

function withoutTemplateArtwork(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      for (const artworkPath of TEMPLATE_ARTWORK_PATHS) {
        await rm(path.join(platformProjectRoot, 'app/src/main/res', artworkPath), { force: true });
      }
      return modConfig;
    },
  ]);
}

/**
 * Removes the template's launch artwork. The launch theme then inherits AppTheme's window
 * background, which `withAndroidThemeColors` sets.
 */
export default function withAndroidLaunchScreen(config: ExpoConfig): ExpoConfig {
  return withoutTemplateArtwork(withInheritedWindowBackground(config));
}
