import {
  isCourse,
  normalizeCourse,
  sortCourses,
  validateCourse,
  validateCourseId,
  type CourseInput,
} from '@/domain/course';
import { buildArchivedCourse, buildCourse, COURSE_ID } from '@test/support/recordBuilders';

function validateFields(fields: Partial<CourseInput>) {
  return validateCourse('new', buildCourse(fields), []);
}

test('normalizeCourse trims the text and upper-cases the code', () => {
  const input = buildCourse({ code: ' net101 ', name: ' Networking ', description: ' a\r\nb ' });

  expect(normalizeCourse(input)).toEqual({
    code: 'NET101',
    name: 'Networking',
    description: 'a\nb',
    examDate: null,
    color: 'blue',
  });
});

describe('validateCourse', () => {
  test.each([
    ['code', ' ', 'Enter a course code'],
    ['name', ' ', 'Enter a course name'],
    ['examDate', '2026-02-30', 'Choose a date'],
  ])('rejects %s %j', (field, value, message) => {
    expect(validateFields({ [field]: value })).toEqual({ [field]: message });
  });

  test.each([
    ['code', 20],
    ['name', 100],
    ['description', 1000],
  ])('limits %s to %i characters after trimming', (field, maxLength) => {
    expect(validateFields({ [field]: ` ${'a'.repeat(maxLength)} ` })).toEqual({});
    expect(validateFields({ [field]: 'a'.repeat(maxLength + 1) })).toEqual({
      [field]: expect.stringContaining('characters or fewer'),
    });
  });

  test('measures the code after upper-casing', () => {
    expect(validateFields({ code: 'ß'.repeat(11) }).code).toBe(
      'Use 20 characters or fewer (now 22)',
    );
  });

  test.each([
    ['in another case', ' Net101 ', buildCourse()],
    ['of an archived course', 'NET101', buildArchivedCourse()],
    ['in another Unicode form', 'e\u0301co1', buildCourse({ code: 'ÉCO1' })],
  ])('rejects a duplicate code %s', (_name, code, existingCourse) => {
    expect(validateCourse('new', buildCourse({ code }), [existingCourse])).toEqual({
      code: 'A course with this code already exists',
    });
  });

  test('does not compare a course with itself', () => {
    expect(validateCourse(COURSE_ID, buildCourse(), [buildCourse()])).toEqual({});
  });
});

test.each([
  [COURSE_ID, undefined],
  ['', 'Choose a course'],
  ['unknown', 'This course was deleted'],
])('validateCourseId of %j returns %s', (courseId, expected) => {
  expect(validateCourseId(courseId, [buildCourse()])).toBe(expected);
});

test('sortCourses orders by code, with archived courses last', () => {
  const courses = [
    buildArchivedCourse({ code: 'ART100' }),
    buildCourse({ code: 'SEO201' }),
    buildCourse(),
  ];

  expect(sortCourses(courses).map((course) => course.code)).toEqual(['NET101', 'SEO201', 'ART100']);
});

describe('isCourse', () => {
  test('accepts a course with or without its nullable fields', () => {
    expect(isCourse(buildCourse())).toBe(true);
    expect(isCourse(buildArchivedCourse({ examDate: '2026-03-20' }))).toBe(true);
  });

  test.each([
    { id: '' },
    { code: '' },
    { name: 1 },
    { description: null },
    { examDate: '2026-02-30' },
    { color: 'black' },
    { archivedAt: undefined },
    { createdAt: null },
    { updatedAt: '' },
  ])('rejects %p', (fields) => {
    expect(isCourse({ ...buildCourse(), ...fields })).toBe(false);
  });
});
