import { parseHoursInput, parseMinutesInput } from '@/modules/study/model/durationInput';

describe('parseHoursInput', () => {
  test.each([
    ['7.5', 450],
    ['7,5', 450],
    ['10 h', 600],
    ['2 Hours', 120],
    ['0.33', 20],
    [' ', 0],
  ])('converts %j to %i minutes', (text, expected) => {
    expect(parseHoursInput(text)).toBe(expected);
  });

  test.each(['ten', '-1', '1e2', 'h', '30 min'])('returns NaN for %j', (text) => {
    expect(parseHoursInput(text)).toBeNaN();
  });
});

describe('parseMinutesInput', () => {
  test.each([
    ['90', 90],
    ['45 min', 45],
    ['', 0],
  ])('converts %j to %i minutes', (text, expected) => {
    expect(parseMinutesInput(text)).toBe(expected);
  });

  test.each(['1.5', '-5', '1 h'])('returns NaN for %j', (text) => {
    expect(parseMinutesInput(text)).toBeNaN();
  });
});
