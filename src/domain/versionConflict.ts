import { findById } from '@/lib/records';

type RecordNoun = 'class' | 'note' | 'session';

export function formatConflictMessage(noun: RecordNoun): string {
  return `A newer version of this ${noun} is saved`;
}

/** Rejects restoring a deleted record whose `id` has been saved again. */
export function validateUnusedId(
  id: string,
  records: readonly { id: string }[],
  noun: RecordNoun,
): string | undefined {
  return findById(records, id) ? formatConflictMessage(noun) : undefined;
}
