import { applyInlineLabels } from '@/modules/courses/model/syllabus/applyInlineLabels';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

test('turns a line labelled Topics into a paragraph', () => {
  expect(applyInlineLabels(createOutline('- Topics: DNS, FTP'))).toMatchObject([
    { kind: 'paragraph', text: 'DNS, FTP' },
  ]);
});

test('skips a line labelled Readings', () => {
  expect(getSkipReasons(applyInlineLabels(createOutline('- Readings: pages 1-9')))).toEqual([
    'reference_section',
  ]);
});

test('keeps a line with any other label', () => {
  const lines = createOutline('Input devices: keyboard');

  expect(applyInlineLabels(lines)).toEqual(lines);
});
