import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { Column } from '@/components/ui/Column';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { PressableRow } from '@/components/ui/PressableRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextButton } from '@/components/ui/TextButton';
import { isActiveCourse, type Course } from '@/domain/course';
import {
  formatSlotDetails,
  formatSlotTime,
  listScheduledClasses,
} from '@/modules/timetable/model/scheduledClass';
import { useTimeFormat } from '@/store/selectorHooks';
import { useStoreState } from '@/store/StoreContext';

export const WeeklyClassesSection = memo(function WeeklyClassesSection({
  course,
}: {
  course: Course;
}): ReactNode {
  const slots = useStoreState((state) => state.slots);
  const timeFormat = useTimeFormat();
  const classes = listScheduledClasses(slots, [course]);
  return (
    <Column>
      <SectionHeader title="Weekly classes">
        {isActiveCourse(course) && (
          <TextButton
            label="+ Class"
            accessibleName="Add class"
            onPress={() => router.navigate(ROUTES.newSlot({ courseId: course.id }))}
          />
        )}
      </SectionHeader>
      <ListCard>
        {classes.length === 0 ? (
          <ListRow
            icon="calendar"
            tone="muted"
            title="No classes yet"
            subtitle="Classes also show in your timetable"
          />
        ) : (
          classes.map(({ slot }) => (
            <PressableRow
              key={slot.id}
              icon="calendar"
              tone={course.color}
              title={formatSlotTime(slot, timeFormat)}
              subtitle={formatSlotDetails(slot)}
              onPress={() => router.navigate(ROUTES.editSlot(slot.id))}
            />
          ))
        )}
      </ListCard>
    </Column>
  );
});
