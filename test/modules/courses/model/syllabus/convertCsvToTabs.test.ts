import { convertCsvToTabs } from '@/modules/courses/model/syllabus/convertCsvToTabs';

test.each([
  ['converts commas', 'Week,Topic\n1,DNS', 'Week\tTopic\n1\tDNS'],
  ['converts only the delimiter of the header', 'Week;Topic\n1;A,B', 'Week\tTopic\n1\tA,B'],
  ['keeps a quoted delimiter', '"No","Topic"\n1,"A,B"', '"No"\t"Topic"\n1\t"A,B"'],
  ['converts the rows above the header', 'A,B\nNo,Topic', 'A\tB\nNo\tTopic'],
])('%s', (_, text, expected) => {
  expect(convertCsvToTabs(text)).toBe(expected);
});

test.each(['HTML,CSS\nDNS,FTP', 'Title, headings, links', 'Topics\nDNS,FTP'])(
  'keeps %j, which has no header',
  (text) => {
    expect(convertCsvToTabs(text)).toBe(text);
  },
);

test('recognizes a header by its Description column', () => {
  expect(convertCsvToTabs('Lab,Description\nDNS,Zones')).toBe('Lab\tDescription\nDNS\tZones');
});
