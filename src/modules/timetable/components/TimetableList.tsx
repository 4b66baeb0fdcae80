import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { ROUTES } from '@/components/navigation/routes';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/lib/arrays';
import { formatWeekday, WEEKDAYS, type Weekday } from '@/lib/weekday';
import { ClassCaption } from '@/modules/timetable/components/ClassCaption';
import { ClassRow } from '@/modules/timetable/components/ClassRow';
import {
  findOverlappingClasses,
  formatOverlapWarning,
} from '@/modules/timetable/model/classOverlap';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';
import { SPACING } from '@/theme/tokens';

type TimetableListProps = {
  classes: readonly ScheduledClass[];
  currentDay: Weekday;
  header: ReactElement | null;
};

/** A weekday stands for that day's section header. */
type ListEntry = Weekday | ScheduledClass;

export function TimetableList({ classes, currentDay, header }: TimetableListProps): ReactNode {
  const classesByDay = useMemo(() => groupBy(classes, ({ slot }) => slot.day), [classes]);
  const entries = WEEKDAYS.flatMap((day): ListEntry[] => [day, ...(classesByDay.get(day) ?? [])]);

  function renderDayHeader(day: Weekday): ReactElement {
    return (
      <>
        <SectionHeader
          title={formatWeekday(day)}
          tagLabel={day === currentDay ? 'Today' : undefined}
        />
        {!classesByDay.has(day) && (
          <Text variant="small" color="muted" style={styles.emptyDay}>
            No classes
          </Text>
        )}
      </>
    );
  }

  function renderClass({ slot, course }: ScheduledClass): ReactElement {
    const warning = formatOverlapWarning(findOverlappingClasses(slot, classes));
    return (
      <>
        <ClassRow
          slot={slot}
          course={course}
          accessibleStatus={warning}
          onPress={() => router.navigate(ROUTES.editSlot(slot.id))}
        >
          {warning !== undefined && <ClassCaption icon="warning" tone="warning" text={warning} />}
        </ClassRow>
        <CardSeparator />
      </>
    );
  }

  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'number' ? formatWeekday(entry) : entry.slot.id)}
      getItemType={(entry) => typeof entry}
      renderItem={({ item }) =>
        typeof item === 'number' ? renderDayHeader(item) : renderClass(item)
      }
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  emptyDay: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
