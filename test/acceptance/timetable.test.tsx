import { screen } from '@testing-library/react-native';

import type { TimetableSlot } from '@/domain/timetableSlot';
import { fillField, pickValue, pressButton, pressControl } from '@test/support/interactions';
import { buildCourse, buildSlot } from '@test/support/recordBuilders';
import { renderApp } from '@test/support/renderApp';

async function openTuesdaySlotForm(slots: TimetableSlot[] = []) {
  const app = await renderApp({ route: '/timetable', data: { courses: [buildCourse()], slots } });
  await pressButton('Add class');
  await pressControl('checkbox', 'Tuesday');
  return app;
}

async function pickTimeRange(startTime: string, endTime: string) {
  await pickValue('Start time', startTime);
  await pickValue('End time', endTime);
}

describe('slot time validation', () => {
  test('rejects an end time before the start time', async () => {
    const { storage } = await openTuesdaySlotForm();
    await pickTimeRange('10:00', '09:00');
    await pressButton('Save');
    expect(screen.getByText('End time must be later than start time')).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('lists the corrected slot on Tuesday', async () => {
    await openTuesdaySlotForm();
    await pickTimeRange('10:00', '09:00');
    await pressButton('Save');
    await pickTimeRange('09:00', '10:30');
    await fillField('Room', 'Lab 2');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /Tuesday 09:00–10:30, Lab 2/ })).toBeOnTheScreen();
  });
});

describe('overlap warning', () => {
  const existingSlot = buildSlot({ day: 2, startTime: '09:00', endTime: '10:30' });

  test('warns before saving', async () => {
    await openTuesdaySlotForm([existingSlot]);
    await pickTimeRange('10:00', '11:00');
    expect(screen.getByText('Overlaps with NET101')).toBeOnTheScreen();
  });

  test('still saves the slot', async () => {
    const { storage } = await openTuesdaySlotForm([existingSlot]);
    await pickTimeRange('10:00', '11:00');
    await pressButton('Save');
    expect(storage.readValue('slots')).toHaveLength(2);
  });
});
