import { calculateScrollOffset } from '@/components/layout/calculateScrollOffset';

const VIEWPORT = { top: 200, height: 400 };

test('keeps the offset for a visible target', () => {
  expect(calculateScrollOffset({ top: 300, height: 80 }, VIEWPORT)).toBe(200);
});

test('leaves a margin under a target below the viewport', () => {
  expect(calculateScrollOffset({ top: 700, height: 80 }, VIEWPORT)).toBe(396);
});

test('leaves a margin over a target above the viewport', () => {
  expect(calculateScrollOffset({ top: 100, height: 80 }, VIEWPORT)).toBe(84);
});

test('shows the bottom edge of a target taller than the viewport', () => {
  expect(calculateScrollOffset({ top: 100, height: 600 }, VIEWPORT)).toBe(316);
});

test('does not scroll above the content', () => {
  expect(calculateScrollOffset({ top: 0, height: 80 }, VIEWPORT)).toBe(0);
});
