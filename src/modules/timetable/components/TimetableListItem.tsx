import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { CardSeparator } from '@/components/ui/CardSeparator';
import { ClassCaption } from '@/modules/timetable/components/ClassCaption';
import { ClassRow } from '@/modules/timetable/components/ClassRow';
import type { ScheduledClass } from '@/modules/timetable/model/scheduledClass';

type TimetableListItemProps = ScheduledClass & { warning: string | undefined };

export const TimetableListItem = memo(function TimetableListItem({
  slot,
  course,
  warning,
}: TimetableListItemProps): ReactNode {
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
});
