import { DEFAULT_PREFERENCES, isPreferences } from '@/domain/preferences';

test.each([{}, { appearance: 'dark' }, { timeFormat: '12h' }, { timetableView: 'week' }])(
  'isPreferences accepts the defaults with %p',
  (fields) => {
    expect(isPreferences({ ...DEFAULT_PREFERENCES, ...fields })).toBe(true);
  },
);

test.each([{ appearance: 'sepia' }, { timeFormat: 12 }, { timetableView: undefined }])(
  'isPreferences rejects %p',
  (fields) => {
    expect(isPreferences({ ...DEFAULT_PREFERENCES, ...fields })).toBe(false);
  },
);
