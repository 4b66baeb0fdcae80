type Identified = { id: string };

export function findById<Item extends Identified>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return records.find((record) => record.id === id);
}

export function indexById<Item extends Identified>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Replaces the record that has the ID of `record`, or appends `record` if there is none. */
export function upsertRecord<Item extends Identified>(
  records: readonly Item[],
  record: Item,
): Item[] {
  const index = records.findIndex(({ id }) => id === record.id);
  const nextRecords = records.slice();
  nextRecords[index === -1 ? records.length : index] = record;
  return nextRecords;
}

export function insertRecord<Item>(records: readonly Item[], record: Item, index: number): Item[] {
  return [...records.slice(0, index), record, ...records.slice(index)];
}

export function removeRecord<Item>(records: readonly Item[], record: Item): Item[] {
  return records.filter((candidate) => candidate !== record);
}
