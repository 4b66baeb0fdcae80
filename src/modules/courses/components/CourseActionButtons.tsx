import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import { useConfirmation } from '@/components/overlay/ConfirmationProvider';
import { IconButton } from '@/components/ui/IconButton';
import { isActiveCourse, type Course } from '@/domain/course';
import { describeCourseDeletion } from '@/modules/courses/model/describeCourseDeletion';
import { useActions, useStoreState } from '@/store/StoreContext';

export function CourseActionButtons({ course }: { course: Course }): ReactNode {
  const topics = useStoreState((state) => state.topics);
  const slots = useStoreState((state) => state.slots);
  const notes = useStoreState((state) => state.notes);
  const { archiveCourse, deleteCourse } = useActions();
  const requestConfirmation = useConfirmation();
  const closeScreen = useCloseScreen();

  function handleDelete(): void {
    requestConfirmation({
      title: `Delete ${course.code}?`,
      message: describeCourseDeletion(course.id, { topics, slots, notes }),
      confirmLabel: 'Delete',
      onConfirm: () => {
        if (deleteCourse(course.id).status === 'saved') {
          closeScreen();
        }
      },
    });
  }

  return (
    <>
      {isActiveCourse(course) && (
        <IconButton
          accessibleName="Archive"
          icon="archive-outline"
          onPress={() => archiveCourse(course.id)}
        />
      )}
      <IconButton
        accessibleName="Edit"
        icon="create-outline"
        onPress={() => router.navigate(ROUTES.editCourse(course.id))}
      />
      <IconButton
        accessibleName="Delete"
        icon="trash-outline"
        tone="danger"
        onPress={handleDelete}
      />
    </>
  );
}
