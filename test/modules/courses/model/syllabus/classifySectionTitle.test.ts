import { classifySectionTitle } from '@/modules/courses/model/syllabus/classifySectionTitle';

test.each([
  ['Course Learning Outcomes:', 'objective_section'],
  ['TEXT BOOK(S)', 'reference_section'],
  ['Textbooks and References', 'reference_section'],
  ['Evaluation Scheme', 'course_details'],
  ['Career Opportunities', 'course_details'],
  ['Recommended Certifications', 'course_details'],
  ['Exercises', 'course_details'],
  ['Target Audience', 'course_details'],
  ['Course Duration:', 'course_details'],
  ['Who should attend?', 'course_details'],
  ['About this course', 'course_details'],
  ['Learning Outcomes (CLOs)', 'objective_section'],
  ['Some useful books', 'reference_section'],
  ['Detailed Contents', 'topics'],
  ['What you’ll learn', 'topics'],
])('classifies %j as %s', (title, expected) => {
  expect(classifySectionTitle(title)).toBe(expected);
});

test.each(['Object references', 'Duplicate content', 'Description list', 'Methods', ''])(
  'returns null for %j',
  (title) => {
    expect(classifySectionTitle(title)).toBeNull();
  },
);

test.each(['Overview', 'Modules'])('returns null for %j outside its phrase', (title) => {
  expect(classifySectionTitle(title)).toBeNull();
});
