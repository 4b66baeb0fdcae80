import type { CourseColorName } from '@/domain/course';

/** Names a foreground color and the container color that it is legible on. */
export type Tone = 'primary' | 'muted' | 'warning' | 'danger' | CourseColorName;

/** `inverse` is for content on a fill of another foreground color. */
export type ForegroundName = Tone | 'text' | 'inverse';

export type Colors = {
  background: string;
  gradientTop: string;
  surface: string;
  border: string;
  inputBorder: string;
  scrim: string;
  shadow: string;
  floatingShadow: string;
  foreground: Record<ForegroundName, string>;
  container: Record<Tone, string>;
};

export const LIGHT_COLORS: Colors = {
  background: '#F6F9F7',
  gradientTop: '#CDEBDD',
  surface: '#FFFFFF',
  border: '#DFE9E3',
  inputBorder: '#7E9289',
  scrim: '#0B121073',
  shadow: '#0771520F',
  floatingShadow: '#12201A29',
  foreground: {
    text: '#12201A',
    inverse: '#FFFFFF',
    muted: '#52645B',
    primary: '#077152',
    warning: '#875200',
    danger: '#B4232A',
    blue: '#1F56B0',
    orange: '#9E4708',
    violet: '#6140B8',
    teal: '#066B78',
    rose: '#AD2558',
    green: '#3B6B12',
    yellow: '#765C00',
    slate: '#42566B',
  },
  container: {
    muted: '#ECF2EE',
    primary: '#DAF0E5',
    warning: '#FFF0D1',
    danger: '#FDE7E7',
    blue: '#E3EDFE',
    orange: '#FFEBDA',
    violet: '#EDE8FD',
    teal: '#DAF3F5',
    rose: '#FDE6EE',
    green: '#E7F4D8',
    yellow: '#FBF2C9',
    slate: '#E6ECF2',
  },
};

export const DARK_COLORS: Colors = {
  background: '#0B1210',
  gradientTop: '#123429',
  surface: '#15201C',
  border: '#273731',
  inputBorder: '#657A70',
  scrim: '#000000A6',
  shadow: '#00000033',
  floatingShadow: '#00000080',
  foreground: {
    text: '#EAF2EE',
    inverse: '#04261A',
    muted: '#9FB3A9',
    primary: '#5FD6A8',
    warning: '#F5C46B',
    danger: '#FF9A9A',
    blue: '#9CC2FF',
    orange: '#FFB783',
    violet: '#C5B2FF',
    teal: '#7AD9E4',
    rose: '#FFA3C2',
    green: '#B0DD82',
    yellow: '#EBD273',
    slate: '#B5C6D8',
  },
  container: {
    muted: '#1F2D28',
    primary: '#173C2F',
    warning: '#3A2E12',
    danger: '#421C1E',
    blue: '#192A45',
    orange: '#3B2515',
    violet: '#2A2347',
    teal: '#113237',
    rose: '#3F1D2B',
    green: '#233216',
    yellow: '#352E10',
    slate: '#232D38',
  },
};

/** Adds an alpha channel to an #RRGGBB `color`. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
