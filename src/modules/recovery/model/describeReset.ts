import type { Collections } from '@/domain/collections';
import { formatCount } from '@/lib/numberFormat';
import type { Corruption, StorageReport } from '@/storage/inspectStorage';

type ResetDescription = { removedItems: string[]; keptItems: string[] };

const COLLECTION_KEYS = ['courses', 'topics', 'slots', 'notes', 'sessions'] as const;

const NOUNS: Record<keyof Collections, [singular: string, plural: string]> = {
  courses: ['course', 'courses'],
  topics: ['topic', 'topics'],
  slots: ['class', 'classes'],
  notes: ['note', 'notes'],
  sessions: ['study session', 'study sessions'],
};

function describeRemoval({ key, invalidCount, orphanCount }: Corruption): string[] {
  if (key === 'settings') {
    return ['Your weekly target'];
  }
  if (key === 'schemaVersion') {
    return ['A damaged app setting, but nothing you entered'];
  }
  if (invalidCount === null) {
    return [`Your ${NOUNS[key][1]}, which cannot be read`];
  }
  const items: string[] = [];
  if (invalidCount > 0) {
    items.push(`${formatCount(invalidCount, ...NOUNS[key])} that cannot be read`);
  }
  // A session outlives its course.
  if (orphanCount > 0 && key !== 'sessions') {
    items.push(`${formatCount(orphanCount, ...NOUNS[key])} whose course is missing`);
  }
  return items;
}

/** Lists, in the student's words, what "Reset data" removes and what it keeps. */
export function describeReset({ readableData, corruptions }: StorageReport): ResetDescription {
  const unlinkedCount = corruptions.find(({ key }) => key === 'sessions')?.orphanCount ?? 0;

  function describeKept(key: keyof Collections): string {
    const countText = formatCount(readableData[key].length, ...NOUNS[key]);
    return key === 'sessions' && unlinkedCount > 0
      ? `${countText} (${unlinkedCount} moved to General)`
      : countText;
  }

  // A lost course comes first, because it explains the other items.
  const sortedCorruptions = [...corruptions].sort(
    (first, second) => Number(second.key === 'courses') - Number(first.key === 'courses'),
  );
  return {
    removedItems: sortedCorruptions.flatMap(describeRemoval),
    keptItems: COLLECTION_KEYS.filter((key) => readableData[key].length > 0).map(describeKept),
  };
}
