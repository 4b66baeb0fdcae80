import { router } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldHandle } from '@/components/form/fieldTypes';
import { ScreenList } from '@/components/layout/ScreenList';
import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Course } from '@/domain/course';
import type { Topic } from '@/domain/topic';
import { CourseOverview } from '@/modules/courses/components/CourseOverview';
import { CourseProgressSummary } from '@/modules/courses/components/CourseProgressSummary';
import { NoTopicsCard } from '@/modules/courses/components/NoTopicsCard';
import { TopicFilterChips } from '@/modules/courses/components/TopicFilterChips';
import { TopicInput } from '@/modules/courses/components/TopicInput';
import { TopicMenu } from '@/modules/courses/components/TopicMenu';
import { TopicRow } from '@/modules/courses/components/TopicRow';
import { useCourseTopics } from '@/modules/courses/hooks/useCourseTopics';
import type { TopicMenuState, TopicPosition } from '@/modules/courses/hooks/useTopicCommands';
import { useTopicFilter } from '@/modules/courses/hooks/useTopicFilter';
import { countTopics } from '@/modules/courses/model/topicProgress';
import { LatestNotesSection } from '@/modules/notes/components/LatestNotesSection';
import { WeeklyClassesSection } from '@/modules/timetable/components/WeeklyClassesSection';
import { SPACING } from '@/theme/tokens';

export function CourseDetail({ course }: { course: Course }): ReactNode {
  const topics = useCourseTopics(course.id);
  const { selectedStatus, visibleTopics, selectStatus, retainTopic } = useTopicFilter(topics);
  const [menu, setMenu] = useState<TopicMenuState | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const inputRef = useRef<FieldHandle>(null);

  const topicCounts = countTopics(topics);
  const hasTopics = topics.length > 0;
  const menuIndex = visibleTopics.findIndex((topic) => topic.id === menu?.topicId);
  const menuTopic = visibleTopics[menuIndex];

  function getPosition(topic: Topic, index: number): TopicPosition {
    return {
      topic,
      previousTopicId: visibleTopics[index - 1]?.id,
      nextTopicId: visibleTopics[index + 1]?.id,
    };
  }

  function handleClearFilter(): void {
    selectStatus(null);
  }

  function handleAddTopic(): void {
    setIsAdding(true);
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
          onAdded={handleClearFilter}
          onClose={() => setIsAdding(false)}
        />
      )}
      {hasTopics && (
        <Text variant="caption" color="muted" isCentered>
          Touch and hold a topic to rename, move or delete it.
        </Text>
      )}
      <WeeklyClassesSection course={course} />
      <LatestNotesSection course={course} />
    </Column>
  );

  return (
    <>
      <ScreenList
        data={visibleTopics}
        keyExtractor={(topic) => topic.id}
        renderItem={({ item, index }) => (
          <TopicRow
            {...getPosition(item, index)}
            onOpenMenu={setMenu}
            onStatusChange={retainTopic}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isAdding ? null : (
            <NoTopicsCard
              isFiltered={hasTopics}
              onClearFilter={handleClearFilter}
              onPasteSyllabus={handlePasteSyllabus}
            />
          )
        }
        ListFooterComponent={footer}
      />
      {menu && menuTopic && (
        <TopicMenu
          {...getPosition(menuTopic, menuIndex)}
          positionText={`Topic ${menuIndex + 1} of ${visibleTopics.length}`}
          isRenaming={menu.isRenaming}
          onChange={setMenu}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
