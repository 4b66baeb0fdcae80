import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CourseRequiredScreen } from '@/components/course/CourseRequiredScreen';
import { useDefaultCourseId } from '@/components/course/useDefaultCourseId';
import { isClockTime } from '@/lib/clockTime';
import { WEEKDAYS } from '@/lib/weekday';
import { SlotForm } from '@/modules/timetable/components/SlotForm';
import {
  DEFAULT_START_TIME,
  findLastRoom,
  getDefaultEndTime,
} from '@/modules/timetable/model/slotDefaults';
import { useStoreState } from '@/store/StoreContext';

export function NewSlotScreen(): ReactNode {
  const params = useLocalSearchParams<{ day?: string; startTime?: string }>();
  const courseId = useDefaultCourseId();
  const slots = useStoreState((state) => state.slots);
  if (courseId === null) {
    return <CourseRequiredScreen subject="class" />;
  }

  const startTime = isClockTime(params.startTime) ? params.startTime : DEFAULT_START_TIME;
  return (
    <SlotForm
      defaultValues={{
        courseId,
        days: WEEKDAYS.filter((day) => day === Number(params.day)),
        startTime,
        endTime: getDefaultEndTime(startTime),
        room: findLastRoom(slots, courseId),
        kind: 'lecture',
      }}
    />
  );
}
