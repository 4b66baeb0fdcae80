import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/ui/Button';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isActiveCourse } from '@/domain/course';
import { formatCount } from '@/lib/numberFormat';
import { CourseListItem } from '@/modules/courses/components/CourseListItem';
import { useTopicsByCourseId } from '@/modules/courses/hooks/useTopicsByCourseId';
import { searchCourses } from '@/modules/courses/model/searchCourses';
import { countTopics } from '@/modules/courses/model/topicProgress';
import { useCurrentDate } from '@/services/clock';
import { useStoreState } from '@/store/StoreContext';

function openCourseForm(): void {
  router.navigate(ROUTES.newCourse);
}

export function CourseListScreen(): ReactNode {
  const courses = useStoreState((state) => state.courses);
  const topicsByCourseId = useTopicsByCourseId();
  const today = useCurrentDate();
  const [query, setQuery] = useState('');

  const matchingCourses = searchCourses(courses, query);
  const firstArchivedCourse = matchingCourses.find((course) => !isActiveCourse(course));
  const activeCount = courses.filter(isActiveCourse).length;
  const archivedText =
    activeCount < courses.length ? ` · ${courses.length - activeCount} archived` : '';
  const isSearchVisible = courses.length > 0 || query !== '';

  const emptyState =
    courses.length === 0 ? (
      <EmptyState
        icon="library"
        title="No courses yet"
        message="Add each course you are taking this term."
      >
        <Button label="Add your first course" icon="add" onPress={openCourseForm} />
      </EmptyState>
    ) : (
      <EmptyState icon="search" title="No matching courses" message="Try part of a code or a name.">
        <Button label="Show all courses" variant="tinted" onPress={() => setQuery('')} />
      </EmptyState>
    );

  return (
    <Screen>
      <TabHeader title="Courses" subtitle={formatCount(activeCount, 'course') + archivedText}>
        <IconButton
          accessibleName="Add course"
          icon="add"
          variant="filled"
          onPress={openCourseForm}
        />
      </TabHeader>
      {isSearchVisible && (
        <ScreenToolbar>
          <SearchField
            accessibleName="Search courses"
            placeholder="Search by code or name"
            value={query}
            onChange={setQuery}
          />
        </ScreenToolbar>
      )}
      <ScreenList
        data={matchingCourses}
        scrollResetKey={query}
        keyExtractor={(course) => course.id}
        renderItem={({ item: course }) => (
          <>
            {course === firstArchivedCourse && <SectionHeader title="Archived" />}
            <CourseListItem
              course={course}
              topicCounts={countTopics(topicsByCourseId.get(course.id))}
              today={today}
            />
          </>
        )}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
