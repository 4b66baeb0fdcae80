import type { Course } from '@/domain/course';
import { listCourseTopics, type Topic } from '@/domain/topic';
import type { CalendarDate } from '@/lib/calendarDate';
import { listExamCountdowns } from '@/modules/courses/model/examCountdown';

type TopicSelection = {
  courses: readonly Course[];
  topics: readonly Topic[];
  /** Topics that count as In Progress whatever their status. */
  retainedTopicIds: ReadonlySet<string>;
  today: CalendarDate;
};

type CourseTopic = { course: Course; topic: Topic };

const MAX_TOPIC_COUNT = 3;

/** Returns up to three In Progress topics, nearest exam first. Courses without one come last. */
export function listTopicsToContinue({
  courses,
  topics,
  retainedTopicIds,
  today,
}: TopicSelection): CourseTopic[] {
  const candidateTopics = topics.filter(
    (topic) => topic.status === 'in_progress' || retainedTopicIds.has(topic.id),
  );
  const examCourses = listExamCountdowns(courses, today)
    .filter(({ daysLeft }) => daysLeft >= 0)
    .map(({ course }) => course);

  const courseTopics: CourseTopic[] = [];
  for (const course of new Set([...examCourses, ...courses])) {
    courseTopics.push(
      ...listCourseTopics(candidateTopics, course.id).map((topic) => ({ course, topic })),
    );
    if (courseTopics.length >= MAX_TOPIC_COUNT) {
      break;
    }
  }
  return courseTopics.slice(0, MAX_TOPIC_COUNT);
}
