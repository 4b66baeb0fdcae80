import { describeCourseDeletion } from '@/modules/courses/model/describeCourseDeletion';
import { buildNote, buildSlot, buildTopic, COURSE_ID } from '@test/support/recordBuilders';

const RECORDS = { topics: [buildTopic()], slots: [buildSlot()], notes: [buildNote()] };

test('uses the singular for one record', () => {
  expect(describeCourseDeletion(COURSE_ID, RECORDS)).toContain(
    'This also deletes 1 topic, 1 timetable slot and 1 note.',
  );
});

test('does not count the records of other courses', () => {
  expect(describeCourseDeletion('seo110', RECORDS)).toContain(
    'This also deletes 0 topics, 0 timetable slots and 0 notes.',
  );
});
