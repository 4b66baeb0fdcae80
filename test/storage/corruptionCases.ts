import type { CriticalKey } from '@/storage/storedData';
import { POPULATED_DATA } from '@test/fixtures/populatedData';
import { buildSettings } from '@test/support/recordBuilders';

type CorruptionCase = {
  key: CriticalKey;
  defect: string;
  text: string;
  invalidCount: number | null;
  orphanCount?: number;
  /** The value of `key` after a reset. */
  expectedValue: unknown;
};

type CollectionKey = 'courses' | 'topics' | 'slots' | 'notes' | 'sessions';

function listCollectionCases(key: CollectionKey, impossibleFields: object): CorruptionCase[] {
  const records = POPULATED_DATA[key];
  const [firstRecord, ...otherRecords] = records;
  const unreadableTexts = {
    'truncated JSON': JSON.stringify(records).slice(0, -10),
    'empty text': '',
    'an object': '{}',
    'JSON null': 'null',
  };
  const invalidRecords = {
    'a null record': null,
    'an incomplete record': { id: 'invalid' },
    'an impossible date or time': { ...firstRecord, id: 'invalid', ...impossibleFields },
    'a duplicate ID': { ...otherRecords[0], id: firstRecord?.id },
  };
  return [
    ...Object.entries(unreadableTexts).map(([defect, text]) => ({
      key,
      defect,
      text,
      invalidCount: null,
      expectedValue: [],
    })),
    ...Object.entries(invalidRecords).map(([defect, record]) => ({
      key,
      defect,
      text: JSON.stringify([firstRecord, record, ...otherRecords]),
      invalidCount: 1,
      expectedValue: records,
    })),
  ];
}

function createOrphanCase(key: Exclude<CollectionKey, 'courses'>): CorruptionCase {
  const records = POPULATED_DATA[key];
  const orphan = { ...records[0], id: 'orphan', courseId: 'unknown' };
  return {
    key,
    defect: 'a missing course',
    text: JSON.stringify([...records, orphan]),
    invalidCount: 0,
    orphanCount: 1,
    expectedValue: key === 'sessions' ? [...records, { ...orphan, courseId: null }] : records,
  };
}

function listValueCases(key: CriticalKey, expectedValue: unknown, texts: string[]) {
  return texts.map((text) => ({
    key,
    defect: `the text '${text}'`,
    text,
    invalidCount: null,
    expectedValue,
  }));
}

export const CORRUPTION_CASES: CorruptionCase[] = [
  ...listCollectionCases('courses', { examDate: '2026-02-30' }),
  ...listCollectionCases('topics', { updatedAt: '2026-02-30T08:00:00.000Z' }),
  ...listCollectionCases('slots', { endTime: '25:00' }),
  ...listCollectionCases('notes', { classDate: '2026-04-31' }),
  ...listCollectionCases('sessions', { date: '2026-02-29' }),
  createOrphanCase('topics'),
  createOrphanCase('slots'),
  createOrphanCase('notes'),
  createOrphanCase('sessions'),
  ...listValueCases('settings', buildSettings(0), [
    '{"weeklyTargetMinutes":6',
    '[]',
    'null',
    '{"weeklyTargetMinutes":-1,"schemaVersion":1}',
  ]),
  ...listValueCases('schemaVersion', 1, ['', '{}', '"1"', '0']),
];
