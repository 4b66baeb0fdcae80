import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { ROUTES } from '@/components/navigation/routes';
import { normalizeCourse, validateCourse, type Course, type CourseInput } from '@/domain/course';
import { ColorField } from '@/modules/courses/components/ColorField';
import { findLeastUsedColor } from '@/modules/courses/model/findLeastUsedColor';
import { useRecordId } from '@/services/useRecordId';
import { useActions, useStoreState } from '@/store/StoreContext';

const BLANK_FIELDS = { code: '', name: '', description: '', examDate: null };

/** Edits `course`, or creates a course if it is absent. */
export function CourseForm({ course }: { course?: Course }): ReactNode {
  const courseId = useRecordId(course?.id);
  const courses = useStoreState((state) => state.courses);
  const { saveCourse } = useActions();
  const form = useRecordForm<CourseInput>({
    defaultValues: course
      ? normalizeCourse(course)
      : { ...BLANK_FIELDS, color: findLeastUsedColor(courses) },
    validateValues: (values) => validateCourse(courseId, values, courses),
    saveValues: (values) => saveCourse(courseId, values),
    onSaved: course ? undefined : () => router.replace(ROUTES.course(courseId)),
  });
  const codeField = useFormField(form, 'code');
  const nameField = useFormField(form, 'name');
  const descriptionField = useFormField(form, 'description');
  const examDateField = useFormField(form, 'examDate');
  const colorField = useFormField(form, 'color');

  return (
    <FormScreen title={course ? 'Edit course' : 'New course'} onSave={form.submitForm}>
      <TextField
        {...codeField}
        label="Course code"
        placeholder="e.g. NET101"
        autoFocus={!course}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('name')}
      />
      <TextField
        {...nameField}
        label="Course name"
        placeholder="e.g. Networking"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('description')}
      />
      <TextField {...descriptionField} label="Description" isOptional lineCount={3} />
      <DateTimeField
        {...examDateField}
        mode="date"
        label="Exam date"
        isOptional
        onClear={() => examDateField.onChange(null)}
      />
      <ColorField {...colorField} />
    </FormScreen>
  );
}
