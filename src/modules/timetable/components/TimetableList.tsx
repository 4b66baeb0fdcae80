import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenList } from '@/components/layout/ScreenList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/lib/arrays';
import { formatWeekday, WEEKDAYS, type Weekday } from '@/lib/weekday';
import { TimetableListItem } from '@/modules/timetable/components/TimetableListItem';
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
    return <TimetableListItem slot={slot} course={course} warning={warning} />;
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
