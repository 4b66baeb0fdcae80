import { COURSE_COLOR_NAMES, type CourseColorName } from '@/domain/course';
import { findLeastUsedColor } from '@/modules/courses/model/findLeastUsedColor';
import { buildCourse } from '@test/support/recordBuilders';

function buildCourses(colors: CourseColorName[]) {
  return colors.map((color) => buildCourse({ color }));
}

test('returns the first color without courses', () => {
  expect(findLeastUsedColor([])).toBe('blue');
});

test('returns the first unused color', () => {
  expect(findLeastUsedColor(buildCourses(['blue', 'violet']))).toBe('orange');
});

test('returns the least used color when all are in use', () => {
  expect(findLeastUsedColor(buildCourses([...COURSE_COLOR_NAMES, 'blue', 'orange']))).toBe(
    'violet',
  );
});
