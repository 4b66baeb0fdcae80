import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import {
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
} from 'expo/config-plugins';

/** Colors in `#RRGGBB` format. */
type BackgroundColors = { light: string; dark: string };

type AssetCatalogColor = { 'color-space': 'srgb'; components: Record<string, string> };

const COLOR_NAME = 'LaunchBackground';

const ROOT_VIEW_SWIFT_SOURCE = `\
  override func customize(_ rootView: UIView) {
    super.customize(rootView)
    rootView.backgroundColor = UIColor(named: "${COLOR_NAME}")
  }`;

function createAssetCatalogColor(hexColor: string): AssetCatalogColor {
  return {
    'color-space': 'srgb',
    components: {
      red: `0x${hexColor.slice(1, 3)}`,
      green: `0x${hexColor.slice(3, 5)}`,
      blue: `0x${hexColor.slice(5, 7)}`,
      alpha: '1.000',
    },
  };
}

function withColorSet(config: ExpoConfig, { light, dark }: BackgroundColors): ExpoConfig {
  const colorSet = {
    colors: [
      { idiom: 'universal', color: createAssetCatalogColor(light) },
      {
        idiom: 'universal',
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        color: createAssetCatalogColor(dark),
      },
    ],
    info: { author: 'expo', version: 1 },
  };

  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const sourceDirectory = IOSConfig.Paths.getSourceRoot(modConfig.modRequest.projectRoot);
      const outputDirectory = path.join(sourceDirectory, `Images.xcassets/${COLOR_NAME}.colorset`);
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        path.join(outputDirectory, 'Contents.json'),
        JSON.stringify(colorSet, null, 2),
      );
      return modConfig;
    },
  ]);
}

function withLaunchScreenKey(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UILaunchStoryboardName;
    modConfig.modResults.UILaunchScreen = { UIColorName: COLOR_NAME };
    return modConfig;
  });
}

/** The root view is visible between the launch screen and the first React frame. */
function withRootViewColor(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: ROOT_VIEW_SWIFT_SOURCE,
      tag: 'root-view-color',
      anchor: /Extension point for config-plugins/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

/** Replaces the template's launch storyboard with a plain background color. */
export default function withIosLaunchScreen(
  config: ExpoConfig,
  colors: BackgroundColors,
): ExpoConfig {
  return withRootViewColor(withLaunchScreenKey(withColorSet(config, colors)));
}
