import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { fillField, pressButton, pressControl } from '@test/support/interactions';
import { listStatusChipNames, listTopicTitles } from '@test/support/queries';
import { buildTopic } from '@test/support/recordBuilders';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

async function typeTopic(title: string) {
  const app = await renderCourseDetail();
  await pressButton('Add topic');
  await fillField('Topic title', title);
  return app;
}

function getInput() {
  return screen.getByLabelText('Topic title');
}

describe('saving', () => {
  test('keeps the same input open and empty after the return key', async () => {
    await typeTopic('Routing');
    const input = getInput();
    await act(async () => fireEvent(input, 'submitEditing'));
    expect(input).toBeOnTheScreen();
    expect(input).toHaveDisplayValue('');
  });

  test('appends each topic as Not Started', async () => {
    await typeTopic('Routing');
    await pressButton('Save topic');
    await fillField('Topic title', 'DNS');
    await pressButton('Save topic');
    expect(listStatusChipNames()).toEqual(['Routing, Not Started', 'DNS, Not Started']);
  });

  test('clears a filter that would hide the new topic', async () => {
    await renderCourseDetail({ topics: [buildTopic()] });
    await pressControl('radio', 'Completed 0');
    await pressButton('Add topic');
    await fillField('Topic title', 'DNS');
    await pressButton('Save topic');
    expect(listTopicTitles()).toEqual(['Subnetting', 'DNS']);
  });

  test('rejects a blank title', async () => {
    await typeTopic('  ');
    await pressButton('Save topic');
    expect(screen.getByText('Enter a topic title')).toBeOnTheScreen();
  });

  test('keeps the title and shows the toast when the write fails', async () => {
    const { storage } = await typeTopic('Routing');
    storage.failNextWrite();
    await pressButton('Save topic');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Routing');
  });
});

describe('leaving', () => {
  test.each(['Back', 'Stop adding topics'])(
    'keeps a typed title after "%s" and "Keep editing"',
    async (buttonName) => {
      await typeTopic('Routing');
      await pressButton(buttonName);
      await pressButton('Keep editing');
      expect(getInput()).toHaveDisplayValue('Routing');
    },
  );

  test('closes a blank input without a question', async () => {
    await typeTopic(' ');
    await pressButton('Stop adding topics');
    expect(screen.queryByLabelText('Topic title')).not.toBeOnTheScreen();
  });

  test.each([
    ['the title was saved', ['Save topic', 'Back']],
    ['the title was discarded', ['Stop adding topics', 'Discard', 'Back']],
    ['the course was deleted', ['Delete', 'Delete']],
  ])('closes the screen without a question after %s', async (_condition, buttonNames) => {
    const { getPathname } = await typeTopic('Routing');
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }
    expect(getPathname()).toBe('/');
  });
});
