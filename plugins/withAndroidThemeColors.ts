import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

type ResourceXml = AndroidConfig.Resources.ResourceXML;

/** Colors in `#RRGGBB` format. */
type SchemeColors = { background: string; primary: string };

const THEME_ITEMS = {
  'android:windowBackground': '@color/windowBackground',
  colorAccent: '@color/colorPrimary',
};

function assignColors(colorsXml: ResourceXml, { background, primary }: SchemeColors): void {
  AndroidConfig.Colors.assignColorValue(colorsXml, { name: 'windowBackground', value: background });
  AndroidConfig.Colors.assignColorValue(colorsXml, { name: 'colorPrimary', value: primary });
}

function assignThemeItems(stylesXml: ResourceXml): void {
  const parent = AndroidConfig.Styles.getAppThemeGroup();
  for (const [name, value] of Object.entries(THEME_ITEMS)) {
    AndroidConfig.Styles.assignStylesValue(stylesXml, { add: true, parent, name, value });
  }
}

/**
 * Colors what Android draws itself: the window background, and the accent of the date and time
 * dialogs, the text cursor and the selection handles.
 */
export default function withAndroidThemeColors(
  config: ExpoConfig,
  { light, dark }: { light: SchemeColors; dark: SchemeColors },
): ExpoConfig {
  config = withAndroidColors(config, (modConfig) => {
    assignColors(modConfig.modResults, light);
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    assignColors(modConfig.modResults, dark);
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    assignThemeItems(modConfig.modResults);
    return modConfig;
  });
}
