import { classifySectionTitle } from '@/modules/courses/model/syllabus/classifySectionTitle';

test.each([
  ['Course Learning Outcomes:', 'objective_section'],
  ['TEXT BOOK(S)', 'reference_section'],
  ['Textbooks and References', 'reference_section'],
  ['Evaluation Scheme', 'course_details'],
  ['Career Opportunities', 'course_details'],
  ['Recommended Certifications', 'course_details'],
  ['Exercises', 'course_details'],
  ['Detailed Contents', 'topics'],
])('classifies %j as %s', (title, expected) => {
  expect(classifySectionTitle(title)).toBe(expected);
});

test.each(['Object references', 'Duplicate content', 'Description list', 'Methods', ''])(
  'returns null for %j',
  (title) => {
    expect(classifySectionTitle(title)).toBeNull();
  },
);
