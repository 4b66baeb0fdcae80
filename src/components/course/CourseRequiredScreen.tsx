import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ROUTES } from '@/components/navigation/routes';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the form of a new class or note while there is no course. */
export function CourseRequiredScreen({ subject }: { subject: 'class' | 'note' }): ReactNode {
  return (
    <Screen>
      <StackHeader title={`New ${subject}`} />
      <ScreenScrollView>
        <EmptyState
          icon="library"
          title="Add a course first"
          message={`Each ${subject} belongs to a course. Add one, then come back here.`}
        >
          <Button label="Add course" icon="add" onPress={() => router.navigate(ROUTES.newCourse)} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
