import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { pressButton, pressControl } from '@test/support/interactions';
import { listStatusChipNames, listTopicTitles } from '@test/support/queries';
import { buildTopic, buildTopics } from '@test/support/recordBuilders';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

const DATA = {
  topics: [
    ...buildTopics(['Subnetting', 'Routing']),
    buildTopic({ title: 'DNS', status: 'in_progress' }),
  ],
};

describe('status chip', () => {
  test('plays haptic feedback once for a tap', async () => {
    const { services } = await renderCourseDetail(DATA);
    await pressButton('Routing, Not Started');
    expect(services.playHapticFeedback).toHaveBeenCalledTimes(1);
  });

  test('shows the toast in place of a change when the write fails', async () => {
    const { services, storage } = await renderCourseDetail(DATA);
    storage.failNextWrite();
    await pressButton('Routing, Not Started');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(listStatusChipNames()).toContain('Routing, Not Started');
    expect(services.playHapticFeedback).not.toHaveBeenCalled();
  });
});

describe('status filter', () => {
  async function completeFilteredTopic() {
    await renderCourseDetail(DATA);
    await pressControl('radio', 'Not Started 2');
    await pressButton('Subnetting, Not Started');
    await pressButton('Subnetting, In Progress');
  }

  test('keeps a tapped topic among the matching ones', async () => {
    await completeFilteredTopic();
    expect(listStatusChipNames()).toEqual(['Subnetting, Completed', 'Routing, Not Started']);
  });

  test('hides the tapped topic when the filter changes', async () => {
    await completeFilteredTopic();
    await pressControl('radio', 'In Progress 1');
    expect(listTopicTitles()).toEqual(['DNS']);
  });

  test('offers to clear a filter without results', async () => {
    await renderCourseDetail(DATA);
    await pressControl('radio', 'Completed 0');
    await pressButton('Show all topics');
    expect(listTopicTitles()).toEqual(['Subnetting', 'Routing', 'DNS']);
  });
});
