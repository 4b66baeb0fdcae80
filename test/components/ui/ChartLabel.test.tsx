import { render, screen } from '@testing-library/react-native';

import { ChartLabel } from '@/components/ui/ChartLabel';
import { setFontScale } from '@test/support/nativeEvents';

function renderLabel(fontScale: number) {
  setFontScale(fontScale);
  render(<ChartLabel>Mon</ChartLabel>);
  return screen.getByText('Mon');
}

test('has the caption size at font scale 1', () => {
  expect(renderLabel(1)).toHaveStyle({ fontSize: 12, lineHeight: 16 });
});

test('limits the font size and the line height at font scale 2', () => {
  const label = renderLabel(2);
  expect(label).toHaveStyle({ fontSize: 12 * 1.15, lineHeight: 16 * 1.15 });
  expect(label).toHaveProp('allowFontScaling', false);
});
