import { createSlot, isTimetableSlot, validateSlot, type SlotInput } from '@/domain/timetableSlot';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';

function validateFields(fields: Partial<SlotInput>) {
  return validateSlot({ ...buildSlot(), days: [2], ...fields }, [buildCourse()]);
}

test('createSlot takes one day and trims the room', () => {
  const slot = createSlot('slot', 4, { ...buildSlot({ room: ' B12 ' }), days: [2, 4] });

  expect(slot).toEqual(buildSlot({ id: 'slot', day: 4, room: 'B12' }));
});

describe('validateSlot', () => {
  test('accepts 00:00 to 23:59 without a room', () => {
    expect(validateFields({ startTime: '00:00', endTime: '23:59', room: '' })).toEqual({});
  });

  test.each([
    ['10:00', '09:00'],
    ['10:00', '10:00'],
    ['23:00', '00:30'],
    ['23:00', '24:00'],
  ])('rejects %s to %s', (startTime, endTime) => {
    expect(validateFields({ startTime, endTime })).toEqual({
      endTime: 'End time must be later than start time',
    });
  });

  test('requires a day', () => {
    expect(validateFields({ days: [] })).toEqual({ days: 'Choose at least one day' });
  });

  test('requires a course', () => {
    expect(validateFields({ courseId: '' })).toEqual({ courseId: 'Choose a course' });
  });

  test('limits room to 50 characters after trimming', () => {
    expect(validateFields({ room: ` ${'a'.repeat(50)} ` })).toEqual({});
    expect(validateFields({ room: 'a'.repeat(51) }).room).toBe(
      'Use 50 characters or fewer (now 51)',
    );
  });
});

describe('isTimetableSlot', () => {
  test.each(['lecture', 'lab', 'other'] as const)('accepts kind %s', (kind) => {
    expect(isTimetableSlot(buildSlot({ kind }))).toBe(true);
  });

  test.each([
    { id: '' },
    { courseId: null },
    { day: 0 },
    { day: 8 },
    { startTime: '9:00' },
    { endTime: '09:00' },
    { room: null },
    { kind: 'seminar' },
  ])('rejects %p', (fields) => {
    expect(isTimetableSlot({ ...buildSlot(), ...fields })).toBe(false);
  });
});
