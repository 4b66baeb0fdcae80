import { screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '@/store/createActionContext';
import { fillField, pressButton, pressButtonTwice, pressControl } from '@test/support/interactions';
import { listTopicTitles } from '@test/support/queries';
import { buildTopics } from '@test/support/recordBuilders';
import { renderCourseDetail } from '@test/support/renderCourseDetail';

const SYLLABUS = '# Addressing\n- Subnetting\n- Routing\n# Services\n- DNS';

async function reviewSyllabus(text = SYLLABUS, existingTitles: string[] = []) {
  const app = await renderCourseDetail({ topics: buildTopics(existingTitles) });
  await pressButton('Paste syllabus');
  await fillField('Syllabus text', text);
  await pressButton('Review topics');
  return app;
}

function getCheckbox(name: string) {
  return screen.getByRole('checkbox', { name });
}

describe('review', () => {
  test('keeps text without topics editable, with a message', async () => {
    await reviewSyllabus('---');
    expect(screen.getByText(/^No topics found/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Syllabus text')).toHaveDisplayValue('---');
  });

  test('starts a topic of the course unselected', async () => {
    await reviewSyllabus(SYLLABUS, ['routing']);
    expect(getCheckbox('Routing')).not.toBeChecked();
    expect(getCheckbox('Routing')).toHaveTextContent(/Already in this course/);
  });

  test('leaves a topic of the course out of Select all', async () => {
    await reviewSyllabus(SYLLABUS, ['routing']);
    await pressButton('Select none');
    await pressButton('Select all');
    expect(getCheckbox('Routing')).not.toBeChecked();
  });

  test('lists a skipped line with its reason', async () => {
    await reviewSyllabus();
    expect(getCheckbox('Services')).toHaveTextContent(/Heading/);
  });

  test('keeps the selection after a step back', async () => {
    await reviewSyllabus();
    await pressControl('checkbox', 'Routing');
    await pressButton('Back');
    await pressButton('Review topics');
    expect(getCheckbox('Routing')).not.toBeChecked();
  });

  test('parses again after the text changes', async () => {
    await reviewSyllabus();
    await pressButton('Back');
    await fillField('Syllabus text', 'Firewalls');
    await pressButton('Review topics');
    expect(screen.getByRole('button', { name: 'Add 1 topic' })).toBeOnTheScreen();
  });

  test('asks before discarding the pasted text', async () => {
    await reviewSyllabus();
    await pressButton('Back');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('asks before a tap outside discards an edited title', async () => {
    await reviewSyllabus();
    await pressButton('Edit Routing');
    await fillField('Topic title', 'OSPF');
    await pressButton('Close');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('appends the selected topics in one write', async () => {
    const { storage } = await reviewSyllabus(SYLLABUS, ['Cabling']);
    await pressControl('checkbox', 'Routing');
    await pressButton('Add 2 topics');
    expect(listTopicTitles()).toEqual(['Cabling', 'Subnetting', 'DNS']);
    expect(storage.writtenKeys).toEqual(['topics']);
  });

  test('adds a selected skipped line at its original position', async () => {
    await reviewSyllabus();
    await pressControl('checkbox', 'Services');
    await pressButton('Add 4 topics');
    expect(listTopicTitles()).toEqual(['Subnetting', 'Routing', 'Services', 'DNS']);
  });

  test('adds an edited title', async () => {
    await reviewSyllabus();
    await pressButton('Edit Routing');
    await fillField('Topic title', 'OSPF');
    await pressButton('Save');
    await pressButton('Add 3 topics');
    expect(listTopicTitles()).toEqual(['Subnetting', 'OSPF', 'DNS']);
  });

  test('removes only the added topics after Undo', async () => {
    await reviewSyllabus(SYLLABUS, ['Cabling']);
    await pressButton('Add 3 topics');
    await pressButton('Undo');
    expect(listTopicTitles()).toEqual(['Cabling']);
  });

  test('adds the topics once for a double tap', async () => {
    const { storage } = await reviewSyllabus();
    await pressButtonTwice('Add 3 topics');
    expect(storage.readValue('topics')).toHaveLength(3);
  });

  test('rejects an empty selection', async () => {
    await reviewSyllabus();
    await pressButton('Select none');
    await pressButton('Add 0 topics');
    expect(screen.getByText('Tick at least one topic')).toBeOnTheScreen();
  });

  test('opens the editor for a title over the length limit', async () => {
    const longTitle = `A${'a'.repeat(150)}`;
    const { storage } = await reviewSyllabus(`- DNS\n- ${longTitle}`);
    await pressButton('Add 2 topics');
    expect(screen.getByLabelText('Topic title')).toHaveDisplayValue(longTitle);
    expect(storage.writtenKeys).toEqual([]);
  });

  test('keeps the review and shows the toast when the write fails', async () => {
    const { storage } = await reviewSyllabus();
    storage.failNextWrite();
    await pressButton('Add 3 topics');
    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getCheckbox('Routing')).toBeChecked();
  });
});
