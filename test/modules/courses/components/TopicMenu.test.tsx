import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { fillField, pressButton, pressControl } from '@test/support/interactions';
import { listTopicTitles } from '@test/support/queries';
import { buildTopics } from '@test/support/recordBuilders';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

const TITLES = ['Subnetting', 'Routing', 'DNS'];
const DATA = { topics: buildTopics(TITLES) };

async function longPressTopic(topicId: string) {
  await act(async () => fireGestureHandler(getByGestureTestId(topicId), [{ state: State.ACTIVE }]));
}

async function openMenu(topicId: string) {
  const app = await renderCourseDetail(DATA);
  await longPressTopic(topicId);
  return app;
}

describe('moving', () => {
  test('stays open so that a topic moves several rows', async () => {
    await openMenu('DNS');
    await pressButton('Move up');
    await pressButton('Move up');
    await pressButton('Close');
    expect(listTopicTitles()).toEqual(['DNS', 'Subnetting', 'Routing']);
  });

  test('disables Move down once the topic is last', async () => {
    await openMenu('Routing');
    await pressButton('Move down');
    expect(screen.getByText('Topic 3 of 3')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Move down' })).toBeDisabled();
  });

  test('moves past topics that the filter hides', async () => {
    await renderCourseDetail(DATA);
    await pressButton('Routing, Not Started');
    await pressControl('radio', 'Not Started 2');
    await pressButton(/^DNS$/);
    await pressButton('Move up');
    await pressButton('Close');
    expect(listTopicTitles()).toEqual(['DNS', 'Subnetting']);
  });
});

describe('deleting', () => {
  test('removes the topic', async () => {
    await openMenu('Routing');
    await pressButton('Delete');
    expect(listTopicTitles()).toEqual(['Subnetting', 'DNS']);
  });

  test('restores the position after Undo', async () => {
    await openMenu('Routing');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(listTopicTitles()).toEqual(TITLES);
  });
});

describe('renaming', () => {
  async function typeTitle(title: string) {
    const app = await openMenu('Routing');
    await pressButton('Rename');
    await fillField('Topic title', title);
    return app;
  }

  test('saves the title', async () => {
    await typeTitle('OSPF');
    await pressButton('Save');
    expect(listTopicTitles()).toEqual(['Subnetting', 'OSPF', 'DNS']);
  });

  test('rejects a blank title', async () => {
    await typeTitle(' ');
    await pressButton('Save');
    expect(screen.getByText('Enter a topic title')).toBeOnTheScreen();
  });

  test('keeps the title and shows the toast when the write fails', async () => {
    const { storage } = await typeTitle('OSPF');
    storage.failNextWrite();
    await pressButton('Save');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Topic title')).toHaveDisplayValue('OSPF');
  });

  test('keeps an edit after a tap outside and "Keep editing"', async () => {
    await typeTitle('OSPF');
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Topic title')).toHaveDisplayValue('OSPF');
  });

  test('closes without saving after a tap outside and Discard', async () => {
    const { storage } = await typeTitle('OSPF');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByLabelText('Topic title')).not.toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  test('closes without a question when the title is unchanged', async () => {
    await typeTitle('Routing');
    await pressButton('Close');
    expect(screen.queryByLabelText('Topic title')).not.toBeOnTheScreen();
  });
});

describe('accessibility actions', () => {
  test('offers the commands that apply to the row', async () => {
    await renderCourseDetail(DATA);
    expect(screen.getByLabelText('Subnetting').props.accessibilityActions).toMatchObject([
      { label: 'Rename' },
      { label: 'Move down' },
      { label: 'Delete' },
    ]);
  });

  test('executes the chosen command', async () => {
    await renderCourseDetail(DATA);
    const event = { nativeEvent: { actionName: 'Move down' } };
    await act(async () =>
      fireEvent(screen.getByLabelText('Subnetting'), 'accessibilityAction', event),
    );
    expect(listTopicTitles()).toEqual(['Routing', 'Subnetting', 'DNS']);
  });
});
