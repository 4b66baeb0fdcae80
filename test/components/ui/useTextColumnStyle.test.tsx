import { renderHook } from '@testing-library/react-native';

import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import { setFontScale } from '@test/support/nativeEvents';

function renderStyle(fontScale: number) {
  setFontScale(fontScale);
  return renderHook(() => useTextColumnStyle(100)).result.current;
}

test('scales the flex basis with the font, up to the width of the row', () => {
  expect(renderStyle(2)).toMatchObject({ flexBasis: 200, maxWidth: '100%' });
});

test('has no flexShrink, with which Yoga would ignore the flex basis', () => {
  expect(renderStyle(1)).not.toHaveProperty('flexShrink');
});
