import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { IconButton } from '@/components/ui/IconButton';
import type { CalendarDate } from '@/lib/calendarDate';
import { formatLongDate } from '@/lib/dateFormat';
import { getGreeting } from '@/modules/dashboard/model/getGreeting';
import { useCurrentTime } from '@/services/clock';

export function DashboardHeader({ today }: { today: CalendarDate }): ReactNode {
  const currentTime = useCurrentTime();
  return (
    <TabHeader title={getGreeting(currentTime)} subtitle={formatLongDate(today, today)}>
      <IconButton
        accessibleName="Settings"
        icon="settings-outline"
        onPress={() => router.navigate(ROUTES.settings)}
      />
    </TabHeader>
  );
}
