import { OUTLINE_LEVELS } from '@/modules/courses/model/syllabus/outlineLevels';
import { createOutline, getTexts } from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  ['## 1. DNS', 'heading', '## 1.'],
  ['## Unit 1: DNS', 'unit', '## Unit 1:'],
  ['- Week 2: DNS', 'unit', '- Week 2:'],
  ['a)   DNS', 'item', 'a)'],
  ['DNS', 'plain', ''],
])('parses %j as kind %s', (text, kind, marker) => {
  expect(createOutline(text)).toMatchObject([{ kind, marker, text: 'DNS' }]);
});

test('treats a decorative line as a blank line', () => {
  expect(createOutline('DNS', '-----', 'FTP')[1]).toMatchObject({
    text: 'FTP',
    isAfterBlankLine: true,
  });
});

test('counts a tab as four columns of indentation', () => {
  expect(createOutline('\t DNS')[0]?.indentWidth).toBe(5);
});

test('strips decimal numbers that start several lines', () => {
  expect(getTexts(createOutline('* 2.3 DNS', '* 2.4 FTP'))).toEqual(['DNS', 'FTP']);
});

test('keeps a decimal number that starts only one line', () => {
  expect(getTexts(createOutline('2.4 GHz bands'))).toEqual(['2.4 GHz bands']);
});

test.each([
  ['h) DNS', OUTLINE_LEVELS.letter],
  ['b) DNS', OUTLINE_LEVELS.romanNumeral],
])('resolves the level of "i)" after %j', (previousText, expected) => {
  expect(createOutline(previousText, 'i) FTP')[1]?.level).toBe(expected);
});
