import type { ReactNode } from 'react';

import { getCourseLabel, getCourseTone } from '@/components/course/courseLabel';
import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import type { Course } from '@/domain/course';

type CoursePickerSheetProps = {
  title: string;
  courses: readonly Course[];
  /** Adds the "General" option, whose value is null. */
  isOptional?: boolean;
  selectedCourseId?: string | null;
  onSelect: (courseId: string | null) => void;
  onClose: () => void;
};

function createOption(course: Course | undefined): SheetOption<string | null> {
  return {
    value: course?.id ?? null,
    icon: 'book',
    tone: getCourseTone(course),
    title: getCourseLabel(course),
    subtitle: course?.name ?? 'No particular course',
  };
}

export function CoursePickerSheet({
  courses,
  isOptional,
  selectedCourseId,
  ...sheetProps
}: CoursePickerSheetProps): ReactNode {
  const courseOptions = courses.map(createOption);
  const options = isOptional ? [createOption(undefined), ...courseOptions] : courseOptions;
  return <OptionSheet {...sheetProps} options={options} selectedValue={selectedCourseId} />;
}
