import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ROUTES } from '@/components/navigation/routes';
import { useConfirmation } from '@/components/overlay/ConfirmationProvider';
import { IconButton } from '@/components/ui/IconButton';
import { isActiveCourse, type Course } from '@/domain/course';
import { describeCourseDeletion } from '@/modules/courses/model/describeCourseDeletion';
import { useActions, useStateGetter } from '@/store/StoreContext';

type CourseActionButtonsProps = { course: Course; onDeleteConfirmed: () => void };

export function CourseActionButtons({
  course,
  onDeleteConfirmed,
}: CourseActionButtonsProps): ReactNode {
  const getState = useStateGetter();
  const { archiveCourse } = useActions();
  const requestConfirmation = useConfirmation();

  function handleDelete(): void {
    requestConfirmation({
      title: `Delete ${course.code}?`,
      message: describeCourseDeletion(course.id, getState()),
      confirmLabel: 'Delete',
      onConfirm: onDeleteConfirmed,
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
