import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getCourseLabel } from '@/components/course/courseLabel';
import { CoursePickerSheet } from '@/components/course/CoursePickerSheet';
import { CourseTag } from '@/components/course/CourseTag';
import type { FieldBinding } from '@/components/form/fieldTypes';
import { PickerField } from '@/components/form/PickerField';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { isActiveCourse } from '@/domain/course';
import { useActiveCourses, useCourse } from '@/store/selectorHooks';

type CourseFieldProps = Omit<FieldBinding<string>, 'value'> & {
  value: string | null;
  /** If set, the course is optional, and choosing "General" calls it. */
  onClear?: () => void;
};

export function CourseField({
  value,
  onChange,
  onClear,
  ...fieldProps
}: CourseFieldProps): ReactNode {
  const [initialCourseId] = useState(value);
  const initialCourse = useCourse(initialCourseId);
  const activeCourses = useActiveCourses();
  const course = useCourse(value);

  // A record of an archived course keeps that course as an option.
  const courses =
    initialCourse && !isActiveCourse(initialCourse)
      ? [...activeCourses, initialCourse]
      : activeCourses;
  const isOptional = onClear !== undefined;
  const emptyText = isOptional ? getCourseLabel(undefined) : 'Not chosen';

  function renderPicker(closePicker: () => void): ReactNode {
    return (
      <CoursePickerSheet
        title="Course"
        courses={courses}
        isOptional={isOptional}
        selectedCourseId={value}
        onSelect={(courseId) => (courseId === null ? onClear?.() : onChange(courseId))}
        onClose={closePicker}
      />
    );
  }

  return (
    <PickerField
      {...fieldProps}
      label="Course"
      isOptional={isOptional}
      accessibleValue={course ? `${course.code}, ${course.name}` : emptyText}
      renderPicker={renderPicker}
    >
      <Row style={styles.value}>
        {course && <CourseTag course={course} />}
        <Text color={course || isOptional ? 'text' : 'muted'} numberOfLines={1}>
          {course?.name ?? emptyText}
        </Text>
      </Row>
      <Icon name="chevron-down" color="text" />
    </PickerField>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
