import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { AppMark } from '@/components/ui/AppMark';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { TileIllustration } from '@/components/ui/TileIllustration';
import { useStoreState } from '@/store/StoreContext';
import { SPACING } from '@/theme/tokens';

/** Shown while there is no active course: on a fresh install, and between terms. */
export function DashboardEmptyState(): ReactNode {
  const hasArchivedCourses = useStoreState((state) => state.courses.length > 0);
  return (
    <Column gap="xxl" style={styles.container}>
      <Column gap="xl" style={styles.introduction}>
        <TileIllustration sideIcons={{ left: 'calendar', right: 'timer' }}>
          <AppMark />
        </TileIllustration>
        <Column gap="sm">
          <Text role="heading" variant="title" isCentered>
            {hasArchivedCourses ? 'Ready for a new term' : 'Your term, in one place'}
          </Text>
          <Text color="muted" isCentered>
            Start with a course. Its topics, classes and exam countdown will show up here.
          </Text>
        </Column>
        <Button
          label={hasArchivedCourses ? 'Add a course' : 'Add your first course'}
          icon="add"
          onPress={() => router.navigate(ROUTES.newCourse)}
        />
      </Column>
      <ListCard>
        <ListRow
          icon="clipboard"
          title="Paste your syllabus"
          subtitle="Turn it into topics in one step"
        />
        <ListRow
          icon="lock-closed"
          title="Stays on this phone"
          subtitle="No account and no internet needed"
        />
      </ListCard>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
  introduction: { alignItems: 'center', paddingHorizontal: SPACING.lg },
});
