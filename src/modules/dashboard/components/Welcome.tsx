import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROUTES } from '@/components/navigation/routes';
import { AppLogo } from '@/components/ui/AppLogo';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useStoreState } from '@/store/StoreContext';
import { SPACING } from '@/theme/tokens';

const LOGO_SIZE = 92;

/** Shown while there is no active course: on a fresh install, and between terms. */
export function Welcome(): ReactNode {
  const hasArchivedCourses = useStoreState((state) => state.courses.length > 0);
  return (
    <Column gap="xxl" style={styles.container}>
      <Column gap="xl" style={styles.introduction}>
        <Row gap="none">
          <View style={styles.leftTile}>
            <IconTile icon="calendar" tone="orange" isLarge />
          </View>
          <View style={styles.logo}>
            <AppLogo size={LOGO_SIZE} />
          </View>
          <View style={styles.rightTile}>
            <IconTile icon="timer" tone="violet" isLarge />
          </View>
        </Row>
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
  logo: { zIndex: 1, marginHorizontal: -SPACING.md },
  leftTile: { marginTop: SPACING.xl, transform: [{ rotate: '-12deg' }] },
  rightTile: { marginTop: SPACING.xl, transform: [{ rotate: '12deg' }] },
});
