import { setImmediate } from 'node:timers/promises';
import type { Transaction } from '../platform/database';

/** Small enough that preparing one doesn't hold up other requests. */
const BATCH_SIZE = 300;

export function* batchesOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** `statement` takes one array for each column of the rows. A batch is prepared while PostgreSQL stores the last. */
export async function insertInBatches<Item>(
  tx: Transaction,
  statement: string,
  items: readonly Item[],
  rowsOf: (item: Item) => unknown[][],
): Promise<void> {
  let storing: Promise<number> | undefined;
  for (const batch of batchesOf(items, BATCH_SIZE)) {
    const rows = batch.flatMap(rowsOf);
    const columns = rows[0]?.map((_, column) => rows.map((row) => row[column]));
    await Promise.all([storing, setImmediate()]);
    storing = columns && tx.run(statement, columns);
  }
  await storing;
}
