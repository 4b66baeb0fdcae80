import {
  matchBullets,
  matchDecimalNumber,
  matchHeading,
  matchListNumber,
  matchUnitLabel,
} from '@/modules/courses/model/syllabus/markers';

test('matchHeading strips the hashes', () => {
  expect(matchHeading('## DNS')?.text).toBe('DNS');
});

test('matchHeading requires a space after the hashes', () => {
  expect(matchHeading('#include')).toBeNull();
});

test.each(['- ', '•', 'o\t', '- [x] ', '✅ ', '\uF0B7', '->'])(
  'matchBullets strips %j',
  (marker) => {
    expect(matchBullets(`${marker}DNS`)?.text).toBe('DNS');
  },
);

test.each(['o365 accounts', '*args', '-l option'])('matchBullets rejects %j', (text) => {
  expect(matchBullets(text)).toBeNull();
});

test.each(['1.', '12) ', '(3) ', '1- ', '१. ', 'a) ', 'IV. '])(
  'matchListNumber strips %j',
  (marker) => {
    expect(matchListNumber(`${marker}DNS`)?.text).toBe('DNS');
  },
);

test.each(['802.11 wireless', '301 redirects', '2-tier design'])(
  'matchListNumber rejects %j',
  (text) => {
    expect(matchListNumber(text)).toBeNull();
  },
);

test('matchDecimalNumber gives "2.0" the level of "2."', () => {
  expect(matchDecimalNumber('2.0 DNS')).toEqual(matchListNumber('2. DNS'));
});

test.each(['UNIT – III ', 'Module2-', 'Week 3-4: ', 'Lesson 1. '])(
  'matchUnitLabel strips %j',
  (label) => {
    expect(matchUnitLabel(`${label}.NET`)?.text).toBe('.NET');
  },
);

test.each(['Unit testing', 'Module imports', 'Module I/O', 'Section 508'])(
  'matchUnitLabel rejects %j',
  (text) => {
    expect(matchUnitLabel(text)).toBeNull();
  },
);
