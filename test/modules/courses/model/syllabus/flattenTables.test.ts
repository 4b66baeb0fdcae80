import { flattenTables } from '@/modules/courses/model/syllabus/flattenTables';
import { getTexts } from '@test/modules/courses/model/syllabus/outlineFixtures';

test('takes the column headed Topic', () => {
  expect(flattenTables(['Room\tTopics covered', 'Lab A\tDNS'])).toEqual([
    { text: 'Room, Topics covered', skipReason: 'table_details' },
    { text: '• DNS', skipReason: null },
  ]);
});

test('skips a row with an empty topic cell', () => {
  expect(flattenTables(['| Topic | Task |', '| | Quiz |'])[1]).toEqual({
    text: 'Quiz',
    skipReason: 'table_details',
  });
});

test('skips the row above a Markdown delimiter row', () => {
  expect(flattenTables(['| Name |', '|---|', '| DNS |'])[0]?.skipReason).toBe('table_details');
});

test.each([
  ['prefers a Topic column to a Title column', ['Title\tTopic', 'Networks\tDNS']],
  ['finds a header below a title row', ['Term plan\tSpring', 'Room\tTopic', 'Lab A\tDNS']],
  ['keeps the topic column after a blank row', ['Room\tTopic', '', 'Lab A\tDNS']],
  ['reads a row below a merged cell', ['Area\tTopic', 'Networks\tFTP', '\tDNS']],
  [
    'passes over unit labels and dates without a header',
    ['Week 1\t5-Jan\tFTP', 'Week 2\tJan 12\tDNS'],
  ],
  ['splits a cell at <br>', ['| Topic |', '| FTP<br>DNS |']],
  ['splits a multi-line spreadsheet cell', ['No\tTopic', '1\tFTP\vDNS']],
])('%s', (_, lines) => {
  expect(flattenTables(lines).at(-1)).toEqual({ text: '• DNS', skipReason: null });
});

test.each([
  ['a single row', ['UNIT I\tNETWORKS\t9', '']],
  ['tabs after list markers', ['1.\tDNS', '2.\tFTP']],
])('does not treat %s as a table', (_, lines) => {
  expect(getTexts(flattenTables(lines))).toEqual(lines);
});

test('skips the rows above the header', () => {
  expect(flattenTables(['Term\tSpring', 'Room\tTopic', 'Lab A\tDNS'])[0]).toEqual({
    text: 'Term, Spring',
    skipReason: 'table_details',
  });
});

test('reads "Content" in a numbered row as a topic', () => {
  expect(getTexts(flattenTables(['Week 1\tLinks', 'Week 2\tContent']))).toEqual([
    '• Links',
    '• Content',
  ]);
});
