import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/Screen';
import { ScreenToolbar } from '@/components/layout/ScreenToolbar';
import { ROUTES } from '@/components/navigation/routes';
import { TabHeader } from '@/components/navigation/TabHeader';
import { Button } from '@/components/ui/Button';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TIMETABLE_VIEWS, type TimetableView } from '@/domain/preferences';
import { getWeekday } from '@/lib/calendarDate';
import { formatCount } from '@/lib/numberFormat';
import { TimetableGrid } from '@/modules/timetable/components/TimetableGrid';
import { TimetableList } from '@/modules/timetable/components/TimetableList';
import { useScheduledClasses } from '@/modules/timetable/hooks/useScheduledClasses';
import { useCurrentDate } from '@/services/clock';
import { useActions, useStoreState } from '@/store/StoreContext';

const VIEW_LABELS: Record<TimetableView, string> = { list: 'List', week: 'Week' };

function openSlotForm(): void {
  router.navigate(ROUTES.newSlot());
}

export function TimetableScreen(): ReactNode {
  const classes = useScheduledClasses();
  const currentDay = getWeekday(useCurrentDate());
  const view = useStoreState((state) => state.preferences.timetableView);
  const { updatePreferences } = useActions();

  const emptyPrompt = (
    <>
      <ListCard>
        <EmptyState
          isCompact
          icon="calendar"
          title="Plan your week"
          message="Enter a class once, with every day it meets."
        >
          <Button label="Add your first class" icon="add" onPress={openSlotForm} />
        </EmptyState>
      </ListCard>
      <CardSeparator />
    </>
  );

  return (
    <Screen>
      <TabHeader
        title="Timetable"
        subtitle={`${formatCount(classes.length, 'class', 'classes')} a week`}
      >
        <IconButton accessibleName="Add class" icon="add" variant="filled" onPress={openSlotForm} />
      </TabHeader>
      <ScreenToolbar>
        <SegmentedControl
          options={TIMETABLE_VIEWS}
          labels={VIEW_LABELS}
          value={view}
          onChange={(timetableView) => updatePreferences({ timetableView })}
        />
        {view === 'week' && classes.length === 0 && (
          <Text variant="small" color="muted" isCentered>
            Tap an empty hour to add a class.
          </Text>
        )}
      </ScreenToolbar>
      {view === 'week' ? (
        <TimetableGrid classes={classes} currentDay={currentDay} />
      ) : (
        <TimetableList
          classes={classes}
          currentDay={currentDay}
          header={classes.length === 0 ? emptyPrompt : null}
        />
      )}
    </Screen>
  );
}
