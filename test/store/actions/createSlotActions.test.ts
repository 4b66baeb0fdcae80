import type { SlotInput, TimetableSlot } from '@/domain/timetableSlot';
import { createTestStore } from '@test/support/launchStore';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';
import { setTimeZone } from '@test/support/setTimeZone';

const INPUT: SlotInput = { ...buildSlot(), days: [2] };

function createSlotStore(slots: TimetableSlot[] = []) {
  return createTestStore({ courses: [buildCourse()], slots });
}

describe('saveSlots', () => {
  test('saves 08:07 to 08:52 exactly', () => {
    const { actions, reloadData } = createSlotStore();
    const times = { startTime: '08:07', endTime: '08:52' };

    actions.saveSlots('new', { ...INPUT, ...times });

    expect(reloadData().slots).toEqual([buildSlot({ id: 'new', ...times })]);
  });

  test('creates one slot per distinct day', () => {
    const { actions, getState } = createSlotStore();

    actions.saveSlots('new', { ...INPUT, days: [5, 1, 5] });

    expect(getState().slots).toEqual([
      buildSlot({ id: 'new', day: 1 }),
      buildSlot({ id: 'generated-1', day: 5 }),
    ]);
  });

  test('saves every day, also one that already has the same class', () => {
    const { actions, getState } = createSlotStore();

    actions.saveSlots('first', { ...INPUT, days: [3] });
    actions.saveSlots('second', { ...INPUT, days: [1, 3] });

    expect(getState().slots.map((slot) => slot.day)).toEqual([3, 1, 3]);
  });

  test('updates an existing slot', () => {
    const { actions, getState } = createSlotStore([buildSlot({ id: 'slot' })]);

    actions.saveSlots('slot', { ...INPUT, days: [3] });

    expect(getState().slots).toEqual([buildSlot({ id: 'slot', day: 3 })]);
  });

  test('allows overlapping slots on each day', () => {
    const { actions, getState } = createSlotStore([buildSlot({ day: 1 }), buildSlot({ day: 2 })]);

    actions.saveSlots('new', { ...INPUT, days: [1, 2], room: 'B12' });

    expect(getState().slots).toHaveLength(4);
  });

  test('keeps the day and time when the time zone changes', () => {
    setTimeZone('America/Los_Angeles');
    const { actions, reloadData } = createSlotStore();
    actions.saveSlots('new', { ...INPUT, startTime: '14:00', endTime: '15:00' });

    setTimeZone('Pacific/Kiritimati');

    expect(reloadData().slots).toMatchObject([{ day: 2, startTime: '14:00' }]);
  });
});
