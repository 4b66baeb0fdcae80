import {
  createSlot,
  validateSlot,
  type SlotInput,
  type TimetableSlot,
} from '@/domain/timetableSlot';
import { hasErrors } from '@/domain/validation';
import { validateUnusedId } from '@/domain/versionConflict';
import { findById, insertRecord, removeRecord, upsertRecord } from '@/lib/records';
import { WEEKDAYS } from '@/lib/weekday';
import type { ActionContext } from '@/store/createActionContext';
import type { ActionResult } from '@/store/storeTypes';

export type SlotActions = {
  /** Saves one slot per day in one write. The earliest day creates or updates `slotId`. */
  saveSlots: (slotId: string, input: SlotInput) => ActionResult;
  deleteSlot: (slotId: string) => ActionResult;
};

export function createSlotActions(context: ActionContext): SlotActions {
  const { generateId, getState, commitValue, offerUndo } = context;

  function saveSlots(slotId: string, input: SlotInput): ActionResult {
    const { courses, slots } = getState();
    const errors = validateSlot(input, courses);
    const [firstDay, ...otherDays] = WEEKDAYS.filter((day) => input.days.includes(day));
    if (hasErrors(errors) || firstDay === undefined) {
      return { status: 'invalid', errors };
    }
    const nextSlots = upsertRecord(slots, createSlot(slotId, firstDay, input));
    const otherSlots = otherDays.map((day) => createSlot(generateId(), day, input));
    return commitValue('slots', nextSlots.concat(otherSlots));
  }

  function restoreSlot(slot: TimetableSlot, index: number): ActionResult {
    const { courses, slots } = getState();
    const errors = {
      ...validateSlot({ ...slot, days: [slot.day] }, courses),
      id: validateUnusedId(slot.id, slots, 'class'),
    };
    if (hasErrors(errors)) {
      return { status: 'invalid', errors };
    }
    return commitValue('slots', insertRecord(slots, slot, index));
  }

  function deleteSlot(slotId: string): ActionResult {
    const { slots } = getState();
    const slot = findById(slots, slotId);
    if (!slot) {
      return { status: 'not_found' };
    }
    const result = commitValue('slots', removeRecord(slots, slot));
    return offerUndo(result, 'Class deleted', () => restoreSlot(slot, slots.indexOf(slot)));
  }

  return { saveSlots, deleteSlot };
}
