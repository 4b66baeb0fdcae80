import { cleanTitle } from '@/modules/courses/model/syllabus/cleanTitle';

test.each(['.', ' :-', '।', ' - 6 Hrs.', ' [5 periods] (10 marks)', ': 1.5 hours'])(
  'strips the suffix %j',
  (suffix) => {
    expect(cleanTitle(`DNS${suffix}`)).toBe('DNS');
  },
);

test.each(['Windows 11', 'A site in 24 hours', 'What is DNS?', 'C++', 'Lab (theory 2 hours)'])(
  'keeps %j',
  (title) => {
    expect(cleanTitle(title)).toBe(title);
  },
);

test.each(['Routing.[15%]', 'Routing (20 %)', 'Routing ⭐'])(
  'strips the annotation of %j',
  (text) => {
    expect(cleanTitle(text)).toBe('Routing');
  },
);
