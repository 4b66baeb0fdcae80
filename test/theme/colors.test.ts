import { COURSE_COLOR_NAMES } from '@/domain/course';
import { DARK_COLORS, LIGHT_COLORS, type Tone } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;
const TONES: Tone[] = ['primary', 'muted', 'warning', 'danger', ...COURSE_COLOR_NAMES];

function readLinearChannel(color: string, index: number) {
  const value = Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce(
    (sum, weight, index) => sum + weight * readLinearChannel(color, index),
    0,
  );
}

/** Returns the WCAG 2 contrast ratio of two #RRGGBB colors. */
function calculateContrast(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function expectTextContrast(textColor: string, backgroundColor: string) {
  expect(calculateContrast(textColor, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
}

test('calculates the reference ratio of #767676 on white', () => {
  expect(calculateContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('contrast in the %s theme', (_themeName, colors) => {
  const { foreground, container } = colors;

  describe.each(['background', 'gradientTop', 'surface'] as const)('on %s', (backgroundName) => {
    test.each(['text', ...TONES] as const)('is sufficient for %s', (foregroundName) => {
      expectTextContrast(foreground[foregroundName], colors[backgroundName]);
    });
  });

  describe.each(TONES)('on the %s container', (tone) => {
    test.each([...new Set([tone, 'text', 'muted'] as const)])(
      'is sufficient for %s',
      (foregroundName) => {
        expectTextContrast(foreground[foregroundName], container[tone]);
      },
    );
  });

  test.each(TONES)('is sufficient for inverse text on a %s fill', (tone) => {
    expectTextContrast(foreground.inverse, foreground[tone]);
  });

  test('is sufficient for the message of a toast', () => {
    expectTextContrast(foreground.inverse, foreground.text);
  });

  test('is sufficient for the Undo button of a toast', () => {
    expectTextContrast(colors.gradientTop, foreground.text);
  });

  test('is sufficient for the border of an input', () => {
    expect(calculateContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(
      MIN_BORDER_CONTRAST,
    );
  });
});
