import { router, useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTextColumnStyle } from '@/components/ui/useTextColumnStyle';
import type { Course } from '@/domain/course';
import type { CalendarDate } from '@/lib/calendarDate';
import { TopicStatusChip } from '@/modules/courses/components/TopicStatusChip';
import { useRetainedTopicIds } from '@/modules/courses/hooks/useRetainedTopicIds';
import { listTopicsToContinue } from '@/modules/dashboard/model/listTopicsToContinue';
import { useStoreState } from '@/store/StoreContext';
import { SPACING } from '@/theme/tokens';

type ContinueStudyingSectionProps = { courses: readonly Course[]; today: CalendarDate };

export function ContinueStudyingSection({
  courses,
  today,
}: ContinueStudyingSectionProps): ReactNode {
  const topics = useStoreState((state) => state.topics);
  const columnStyle = useTextColumnStyle();
  const { retainedTopicIds, retainTopic, clearRetainedTopics } = useRetainedTopicIds();
  useFocusEffect(clearRetainedTopics);

  const courseTopics = listTopicsToContinue({ courses, topics, retainedTopicIds, today });
  if (courseTopics.length === 0) {
    return null;
  }
  return (
    <Column>
      <SectionHeader title="Continue studying" />
      <ListCard>
        {courseTopics.map(({ course, topic }) => (
          <Row key={topic.id} canWrap>
            <Touchable
              aria-label={`${topic.title}, ${course.code}`}
              onPress={() => router.navigate(ROUTES.course(course.id))}
              style={[columnStyle, styles.title]}
            >
              <Text numberOfLines={2}>{topic.title}</Text>
              <Text variant="captionStrong" color={course.color}>
                {course.code}
              </Text>
            </Touchable>
            <TopicStatusChip topic={topic} onStatusChange={retainTopic} />
          </Row>
        ))}
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: SPACING.md },
});
