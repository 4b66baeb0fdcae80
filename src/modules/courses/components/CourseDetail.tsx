import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Course } from '@/domain/course';
import { CourseOverview } from '@/modules/courses/components/CourseOverview';
import { CourseProgressSummary } from '@/modules/courses/components/CourseProgressSummary';
import { NoTopicsCard } from '@/modules/courses/components/NoTopicsCard';
import { TopicFilterChips } from '@/modules/courses/components/TopicFilterChips';
import { TopicInput } from '@/modules/courses/components/TopicInput';
import { TopicList } from '@/modules/courses/components/TopicList';
import { useCourseTopics } from '@/modules/courses/hooks/useCourseTopics';
import { useTopicFilter } from '@/modules/courses/hooks/useTopicFilter';
import { countTopics } from '@/modules/courses/model/topicProgress';
import { LatestNotesSection } from '@/modules/notes/components/LatestNotesSection';
import { WeeklyClassesSection } from '@/modules/timetable/components/WeeklyClassesSection';
import { SPACING } from '@/theme/tokens';

type CourseDetailProps = {
  course: Course;
  /** Reports whether the topic input holds unsaved text. */
  onDirtyChange: (isDirty: boolean) => void;
};

export function CourseDetail({ course, onDirtyChange }: CourseDetailProps): ReactNode {
  const topics = useCourseTopics(course.id);
  const { selectedStatus, visibleTopics, selectStatus, retainTopic } = useTopicFilter(topics);
  const [isAdding, setIsAdding] = useState(false);
  const inputRef = useRef<FieldHandle>(null);

  const topicCounts = countTopics(topics);
  const hasTopics = topics.length > 0;

  function handleClearFilter(): void {
    selectStatus(null);
  }

  function handleAddTopic(): void {
    setIsAdding(true);
    inputRef.current?.focus();
  }

  function handleTopicAdded(): void {
    handleClearFilter();
    inputRef.current?.focus();
  }

  function handlePasteSyllabus(): void {
    router.navigate(ROUTES.syllabus(course.id));
  }

  const header = (
    <Column gap="md" style={styles.header}>
      <CourseOverview course={course} />
      <CourseProgressSummary course={course} topicCounts={topicCounts} />
      <Column>
        <SectionHeader title="Topics">
          {(hasTopics || isAdding) && (
            <TextButton label="Paste syllabus" onPress={handlePasteSyllabus} />
          )}
          <TextButton label="+ Topic" accessibleName="Add topic" onPress={handleAddTopic} />
        </SectionHeader>
        {hasTopics && (
          <TopicFilterChips
            topicCounts={topicCounts}
            selectedStatus={selectedStatus}
            onSelect={selectStatus}
          />
        )}
      </Column>
    </Column>
  );

  const footer = (
    <Column gap="md" style={styles.footer}>
      {isAdding && (
        <TopicInput
          courseId={course.id}
          focusRef={inputRef}
          onDirtyChange={onDirtyChange}
          onAdded={handleTopicAdded}
          onClose={() => setIsAdding(false)}
        />
      )}
      {visibleTopics.length > 0 && (
        <Text variant="caption" color="muted" isCentered>
          Touch and hold a topic to rename, move or delete it.
        </Text>
      )}
      <WeeklyClassesSection course={course} />
      <LatestNotesSection course={course} />
    </Column>
  );

  const emptyState = (
    <NoTopicsCard
      isFiltered={hasTopics}
      onClearFilter={handleClearFilter}
      onPasteSyllabus={handlePasteSyllabus}
    />
  );

  return (
    <TopicList
      topics={visibleTopics}
      onStatusChange={retainTopic}
      ListHeaderComponent={header}
      ListEmptyComponent={isAdding ? null : emptyState}
      ListFooterComponent={footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
