import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';

import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { Button } from '@/components/ui/Button';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isActiveCourse, type Course } from '@/domain/course';
import { CourseListItem } from '@/modules/courses/components/CourseListItem';
import { useTopicsByCourseId } from '@/modules/courses/hooks/useTopicsByCourseId';
import { searchCourses } from '@/modules/courses/model/searchCourses';
import { countTopics } from '@/modules/courses/model/topicProgress';
import { useCurrentDate } from '@/services/clock';

export function SearchableCourseList({ courses }: { courses: readonly Course[] }): ReactNode {
  const topicsByCourseId = useTopicsByCourseId();
  const today = useCurrentDate();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingCourses = useMemo(
    () => searchCourses(courses, deferredQuery),
    [courses, deferredQuery],
  );
  const firstArchivedCourse = matchingCourses.find((course) => !isActiveCourse(course));

  return (
    <>
      <ScreenToolbar>
        <SearchField
          accessibleName="Search courses"
          placeholder="Search by code or name"
          value={query}
          onChange={setQuery}
        />
      </ScreenToolbar>
      <ScreenList
        data={matchingCourses}
        scrollResetKey={query}
        keyExtractor={(course) => course.id}
        renderItem={({ item: course }) => (
          <>
            {course === firstArchivedCourse && <SectionHeader title="Archived" />}
            <CourseListItem
              course={course}
              {...countTopics(topicsByCourseId.get(course.id))}
              today={today}
            />
          </>
        )}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title="No matching courses"
            message="Try part of a code or a name."
          >
            <Button label="Show all courses" variant="tinted" onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
    </>
  );
}
