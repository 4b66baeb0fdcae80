import { screen } from '@testing-library/react-native';

import * as cardRowModule from '@/components/ui/CardRow';
import { advanceClock, fillField, pressButton, pressControl } from '@test/support/interactions';
import { buildTopics } from '@test/support/recordBuilders';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

const TITLES = Array.from({ length: 500 }, (_, index) => `Protocol P${index}`);

/** The mocked viewport shows 15 rows, and FlashList mounts a buffer beyond it. */
const MAX_MOUNTED_ROW_COUNT = 30;

/** FlashList mounts the buffer after its first layout. */
const LAYOUT_DELAY_MS = 1000;

/** Each render of a topic row or a review row renders one CardRow. */
const cardRowSpy = jest.spyOn(cardRowModule, 'CardRow');

describe('500 topics in one course', () => {
  beforeEach(async () => {
    await renderCourseDetail({ topics: buildTopics(TITLES) });
    await advanceClock(LAYOUT_DELAY_MS);
  });

  test('mounts about one screen of rows', () => {
    expect(screen.getAllByLabelText(/, Not Started$/).length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders one row for a status tap', async () => {
    cardRowSpy.mockClear();
    await pressButton('Protocol P3, Not Started');
    expect(cardRowSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a review of 500 topics', () => {
  beforeEach(async () => {
    await renderCourseDetail();
    await pressButton('Paste syllabus');
    await fillField('Syllabus text', TITLES.map((title) => `- ${title}`).join('\n'));
    await pressButton('Review topics');
    await advanceClock(LAYOUT_DELAY_MS);
  });

  test('mounts about one screen of rows', () => {
    expect(screen.getByText('500 topics found')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('renders one row for a checkbox tap', async () => {
    cardRowSpy.mockClear();
    await pressControl('checkbox', 'Protocol P3');
    expect(cardRowSpy).toHaveBeenCalledTimes(1);
  });
});
