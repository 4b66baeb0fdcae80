import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ROUTES } from '@/components/navigation/routes';
import { StackHeader } from '@/components/navigation/StackHeader';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { InsightSections } from '@/modules/study/components/InsightSections';
import { useStoreState } from '@/store/StoreContext';

export function InsightsScreen(): ReactNode {
  const sessions = useStoreState((state) => state.sessions);
  return (
    <Screen>
      <StackHeader title="Insights" />
      <ScreenScrollView>
        {sessions.length > 0 ? (
          <InsightSections sessions={sessions} />
        ) : (
          <EmptyState
            icon="stats-chart"
            title="No study time yet"
            message="Log a session to see your streak and your weekly pattern."
          >
            <Button
              label="Add session"
              icon="add"
              onPress={() => router.navigate(ROUTES.newSession)}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
