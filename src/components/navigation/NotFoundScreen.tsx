import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type NotFoundScreenProps = {
  /** What is missing, in the student's words: "Course", "Class". */
  subject: string;
};

export function NotFoundScreen({ subject }: NotFoundScreenProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="compass"
          title={`${subject} not found`}
          message="It may have been deleted."
        >
          <Button label="Go back" onPress={closeScreen} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
