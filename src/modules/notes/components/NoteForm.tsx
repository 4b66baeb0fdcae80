import { useState, type ReactNode } from 'react';

import { CourseField } from '@/components/course/CourseField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { validateNote, type NoteInput } from '@/domain/note';
import { findById } from '@/lib/records';
import { useDraftAutosave } from '@/modules/notes/hooks/useDraftAutosave';
import { useRecordId } from '@/services/useRecordId';
import { useActions, useStoreState } from '@/store/StoreContext';

type NoteFormProps = {
  /** The ID of the note or draft to edit. Without it, the form creates a note. */
  existingNoteId?: string;
  defaultValues: NoteInput;
  isRestoredDraft?: boolean;
};

export function NoteForm({
  existingNoteId,
  defaultValues,
  isRestoredDraft,
}: NoteFormProps): ReactNode {
  const noteId = useRecordId(existingNoteId);
  const courses = useStoreState((state) => state.courses);
  const notes = useStoreState((state) => state.notes);
  const [baseUpdatedAt] = useState(() => findById(notes, noteId)?.updatedAt ?? null);
  const { saveNote, discardNoteDraft } = useActions();
  const form = useRecordForm<NoteInput>({
    defaultValues,
    isInitiallyDirty: isRestoredDraft,
    validateValues: (values) => validateNote(values, courses),
    saveValues: (values) => saveNote(noteId, values),
    onDiscard: discardNoteDraft,
  });
  const courseField = useFormField(form, 'courseId');
  const dateField = useFormField(form, 'classDate');
  const titleField = useFormField(form, 'title');
  const summaryField = useFormField(form, 'summary');

  const input = {
    courseId: courseField.value,
    classDate: dateField.value,
    title: titleField.value,
    summary: summaryField.value,
  };
  useDraftAutosave({ noteId, baseUpdatedAt, input }, form.isDirty);

  return (
    <FormScreen title={baseUpdatedAt === null ? 'New note' : 'Edit note'} onSave={form.submitForm}>
      <CourseField {...courseField} />
      <DateTimeField {...dateField} mode="date" label="Class date" />
      <TextField
        {...titleField}
        label="Title"
        placeholder="What was the class about?"
        autoFocus={existingNoteId === undefined && defaultValues.courseId !== ''}
        returnKeyType="next"
        onSubmitEditing={() => form.focusField('summary')}
      />
      <TextField
        {...summaryField}
        label="Summary"
        isOptional
        placeholder="Key ideas, examples, things to revise"
        lineCount={10}
      />
    </FormScreen>
  );
}
