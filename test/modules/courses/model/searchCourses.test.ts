import { searchCourses } from '@/modules/courses/model/searchCourses';
import { buildArchivedCourse, buildCourse } from '@test/support/recordBuilders';

const COURSES = [
  buildCourse({ code: 'PRG120', name: 'C++ (Basics)' }),
  buildArchivedCourse({ code: 'MED130', name: 'Vidéo Editing' }),
  buildCourse(),
];

function searchCodes(query: string) {
  return searchCourses(COURSES, query).map((course) => course.code);
}

test('orders by code with archived courses last', () => {
  expect(searchCodes(' ')).toEqual(['NET101', 'PRG120', 'MED130']);
});

test.each([
  [' net1 ', ['NET101']],
  ['WORKING', ['NET101']],
  ['c++', ['PRG120']],
  ['(', ['PRG120']],
  ['video', ['MED130']],
  ['editing med', ['MED130']],
  ['editing net', []],
])('matches "%s" to %j', (query, expected) => {
  expect(searchCodes(query)).toEqual(expected);
});
