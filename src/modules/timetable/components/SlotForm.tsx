import type { ReactNode } from 'react';

import { CourseField } from '@/components/course/CourseField';
import { FormScreen } from '@/components/form/FormScreen';
import { LabeledField } from '@/components/form/LabeledField';
import { TextField } from '@/components/form/TextField';
import { useFormField } from '@/components/form/useFormField';
import { useRecordForm } from '@/components/form/useRecordForm';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { isActiveCourse } from '@/domain/course';
import { SLOT_KINDS, validateSlot, type SlotInput } from '@/domain/timetableSlot';
import { DaysField } from '@/modules/timetable/components/DaysField';
import { OverlapNotice } from '@/modules/timetable/components/OverlapNotice';
import { TimeRangeFields } from '@/modules/timetable/components/TimeRangeFields';
import { SLOT_KIND_LABELS } from '@/modules/timetable/model/scheduledClass';
import { findLastRoom } from '@/modules/timetable/model/slotDefaults';
import { useRecordId } from '@/services/useRecordId';
import { useCourse } from '@/store/selectorHooks';
import { useActions, useStoreState } from '@/store/StoreContext';

type SlotFormProps = {
  /** The slot to edit. Without it, the form creates slots. */
  existingSlotId?: string;
  defaultValues: SlotInput;
};

export function SlotForm({ existingSlotId, defaultValues }: SlotFormProps): ReactNode {
  const isNew = existingSlotId === undefined;
  const slotId = useRecordId(existingSlotId);
  const courses = useStoreState((state) => state.courses);
  const slots = useStoreState((state) => state.slots);
  const { saveSlots, deleteSlot } = useActions();
  const form = useRecordForm<SlotInput>({
    defaultValues,
    validateValues: (values) => validateSlot(values, courses),
    saveValues: (values) => saveSlots(slotId, values),
  });
  const courseField = useFormField(form, 'courseId');
  const daysField = useFormField(form, 'days');
  const startTimeField = useFormField(form, 'startTime');
  const endTimeField = useFormField(form, 'endTime');
  const roomField = useFormField(form, 'room');
  const kindField = useFormField(form, 'kind');
  const course = useCourse(courseField.value);
  const isCourseArchived = course !== undefined && !isActiveCourse(course);
  const timeRange = { startTime: startTimeField.value, endTime: endTimeField.value };

  function handleCourseChange(courseId: string): void {
    const isRoomTyped =
      roomField.value !== '' && roomField.value !== findLastRoom(slots, courseField.value);
    if (isNew && !isRoomTyped) {
      roomField.onChange(findLastRoom(slots, courseId));
    }
    courseField.onChange(courseId);
  }

  function handleDelete(): void {
    form.closeAfterAction(() => deleteSlot(slotId));
  }

  return (
    <FormScreen
      title={isNew ? 'New class' : 'Edit class'}
      onSave={form.submitForm}
      onDelete={isNew ? undefined : handleDelete}
    >
      <CourseField {...courseField} onChange={handleCourseChange} />
      <DaysField {...daysField} canSelectMultiple={isNew} />
      <TimeRangeFields startField={startTimeField} endField={endTimeField} />
      {!isCourseArchived && (
        <OverlapNotice slotId={slotId} days={daysField.value} timeRange={timeRange} />
      )}
      <TextField
        {...roomField}
        label="Room"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LabeledField label="Type">
        <Row role="radiogroup" canWrap>
          {SLOT_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={SLOT_KIND_LABELS[kind]}
              isSelected={kind === kindField.value}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </Row>
      </LabeledField>
    </FormScreen>
  );
}
