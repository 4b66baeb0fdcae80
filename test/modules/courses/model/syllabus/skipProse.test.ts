import { skipProse } from '@/modules/courses/model/syllabus/skipProse';
import {
  createOutline,
  getSkipReasons,
} from '@test/modules/courses/model/syllabus/outlineFixtures';

test.each([
  'This course covers HTML, CSS and Git.',
  'Students will build a site.',
  'Search is how most people reach a site, so a small shop gains from ranking well.',
  'Any editor may be used.',
  'Participants will audit a site.',
  'Sign up today and start ranking your pages!',
])('skips %j', (text) => {
  expect(getSkipReasons(skipProse(createOutline(text)))).toEqual(['course_details']);
});

test.each([
  'Why we build networks',
  'Hello, world!',
  '- Tools you should know',
  'What is a crawler and how a search engine decides which pages to visit first.',
  'Files that are shared, Permissions, Owners, Groups, Links, Mounts, Quotas, Backups.',
])('keeps %j', (text) => {
  expect(getSkipReasons(skipProse(createOutline(text)))).toEqual([null]);
});
