import type { ReactNode } from 'react';

import { CourseField } from '@/components/course/CourseField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { useCloseScreen } from '@/components/navigation/useCloseScreen';
import type { SessionInput } from '@/domain/studySession';
import { DurationFields } from '@/modules/study/components/DurationFields';
import {
  toSessionFormValues,
  toSessionInput,
  validateSessionForm,
  type SessionFormValues,
} from '@/modules/study/model/sessionFormValues';
import { useCurrentDate } from '@/services/clock';
import { useActions, useStoreState } from '@/store/StoreContext';

type SessionFormProps = {
  sessionId: string;
  isNew: boolean;
  defaultInput: SessionInput;
  /** Shown above the fields. */
  notice?: ReactNode;
};

export function SessionForm({
  sessionId,
  isNew,
  defaultInput,
  notice,
}: SessionFormProps): ReactNode {
  const courses = useStoreState((state) => state.courses);
  const sessions = useStoreState((state) => state.sessions);
  const today = useCurrentDate();
  const { saveSession, deleteSession, selectStudyWeek } = useActions();
  const closeScreen = useCloseScreen();
  const form = useRecordForm<SessionFormValues>({
    defaultValues: toSessionFormValues(defaultInput),
    validateValues: (values) =>
      validateSessionForm(sessionId, values, { courses, sessions, today }),
    saveValues: (values) => saveSession(sessionId, toSessionInput(values)),
    onSaved: ({ date }) => {
      selectStudyWeek(date);
      closeScreen();
    },
  });
  const dateField = useFormField(form, 'date');
  const hoursField = useFormField(form, 'hours');
  const minutesField = useFormField(form, 'minutes');
  const courseField = useFormField(form, 'courseId');
  const noteField = useFormField(form, 'note');

  function handleDelete(): void {
    form.closeAfterAction(() => deleteSession(sessionId));
  }

  return (
    <FormScreen
      title={isNew ? 'New session' : 'Edit session'}
      onSave={form.submitForm}
      onDelete={isNew ? undefined : handleDelete}
    >
      {notice}
      <DateTimeField {...dateField} mode="date" label="Date" maximumDate={today} />
      <DurationFields
        hoursField={hoursField}
        minutesField={minutesField}
        onHoursSubmit={() => form.focusField('minutes')}
      />
      <CourseField {...courseField} onClear={() => courseField.onChange(null)} />
      <TextField
        {...noteField}
        label="Note"
        isOptional
        placeholder="What did you work on?"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
