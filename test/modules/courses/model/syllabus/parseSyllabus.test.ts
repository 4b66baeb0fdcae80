import fc from 'fast-check';

import {
  parseSyllabus,
  SYLLABUS_MAX_LENGTH,
  SYLLABUS_MAX_TOPIC_COUNT,
} from '@/modules/courses/model/syllabus/parseSyllabus';
import type { SyllabusEntry } from '@/modules/courses/model/syllabus/types';
import cases from '@test/modules/courses/model/syllabus/modelLabelledCases.json';

function parseEntries(text: string): SyllabusEntry[] {
  const result = parseSyllabus(text);
  if (result.status !== 'parsed') {
    throw new Error(`Unexpected status: ${result.status}`);
  }
  return result.entries;
}

function createTopicList(topicCount: number): string {
  return Array.from({ length: topicCount }, (_, index) => `- Exercise ${index}`).join('\n');
}

describe.each(cases)('model-labelled case $name', ({ input, expected }) => {
  test('finds the expected topics in order', () => {
    const topics = parseEntries(input).filter((entry) => entry.skipReason === null);

    expect(topics.map((topic) => topic.title)).toEqual(expected);
  });

  test.each([
    ['CR line endings', input.replace(/\r?\n/g, '\r')],
    ['CRLF line endings', input.replace(/\r?\n/g, '\r\n')],
    ['U+2028 line endings', input.replace(/\r?\n/g, '\u2028')],
    ['a BOM', `\uFEFF${input}`],
    ['non-breaking spaces', input.replaceAll(' ', '\u00A0')],
    ['blank lines at both ends', `\n \n${input}\n\t\n`],
  ])('returns the same entries with %s', (_, variant) => {
    expect(parseEntries(variant)).toEqual(parseEntries(input));
  });
});

describe('skipped lines', () => {
  test('lists each one at its source position with its reason', () => {
    const text = [
      'Sample Polytechnic',
      'Objectives:',
      '- To rank a page',
      'Unit 1: Search',
      '- Crawling',
      '- crawling',
      'https://example.com',
      '12',
      '- Indexing',
      'Text Books',
      '1. Search in Practice.',
    ].join('\n');

    expect(parseEntries(text)).toEqual([
      { title: 'Sample Polytechnic', skipReason: 'course_details' },
      { title: 'Objectives', skipReason: 'objective_section' },
      { title: 'To rank a page', skipReason: 'objective_section' },
      { title: 'Search', skipReason: 'heading' },
      { title: 'Crawling', skipReason: null },
      { title: 'crawling', skipReason: 'duplicate' },
      { title: 'https://example.com', skipReason: 'link' },
      { title: '12', skipReason: 'no_words' },
      { title: 'Indexing', skipReason: null },
      { title: 'Text Books', skipReason: 'reference_section' },
      { title: 'Search in Practice', skipReason: 'reference_section' },
    ]);
  });

  test('keeps the text of every line in some entry', () => {
    const prefix = fc.constantFrom(
      '',
      '\n',
      '  ',
      '# ',
      '- ',
      '– ',
      '1. ',
      '1.1 ',
      'Unit 2: ',
      '| ',
      '3\t',
      'Topics: ',
      'References:\n',
    );
    const suffix = fc.constantFrom('', ',', ':', '.', '-', ' |', '\t2', ' (4 hours)', ', a, b.');

    fc.assert(
      fc.property(fc.array(fc.record({ prefix, suffix })), (shapes) => {
        const lines = shapes.map((shape, index) => `${shape.prefix}word${index}x${shape.suffix}`);
        const titles = parseEntries(lines.join('\n')).map((entry) => entry.title);

        for (const index of lines.keys()) {
          expect(titles.join('\n')).toContain(`word${index}x`);
        }
      }),
    );
  });

  test('never has a blank title', () => {
    const token = fc.constantFrom(
      ' ',
      '\n',
      '\t',
      '|',
      '# ',
      '- ',
      '1.',
      ',',
      '.',
      ':',
      'etc',
      'Unit 1',
      'Topics:',
      '4 hours',
      'DNS',
    );

    fc.assert(
      fc.property(fc.string({ unit: token }), (text) => {
        expect(parseEntries(text).map((entry) => entry.title.trim())).not.toContain('');
      }),
    );
  });
});

describe('limits', () => {
  test('returns no entries for blank text', () => {
    expect(parseSyllabus(' \n')).toEqual({ status: 'parsed', entries: [] });
  });

  test('accepts SYLLABUS_MAX_LENGTH characters', () => {
    expect(parseSyllabus('a'.repeat(SYLLABUS_MAX_LENGTH)).status).toBe('parsed');
  });

  test('rejects text longer than SYLLABUS_MAX_LENGTH', () => {
    expect(parseSyllabus('a'.repeat(SYLLABUS_MAX_LENGTH + 1))).toEqual({ status: 'text_too_long' });
  });

  test('accepts SYLLABUS_MAX_TOPIC_COUNT topics plus skipped lines', () => {
    expect(parseSyllabus(`# Drills\n${createTopicList(SYLLABUS_MAX_TOPIC_COUNT)}`).status).toBe(
      'parsed',
    );
  });

  test('rejects thousands of lines', () => {
    expect(parseSyllabus('a\n\n'.repeat(3000))).toEqual({
      status: 'too_many_topics',
    });
  });

  test('rejects more topics than SYLLABUS_MAX_TOPIC_COUNT', () => {
    const topicCount = SYLLABUS_MAX_TOPIC_COUNT + 1;

    expect(parseSyllabus(createTopicList(topicCount))).toEqual({
      status: 'too_many_topics',
    });
  });
});
