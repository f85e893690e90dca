const BATCH_SIZE = 500;

/** Small enough that preparing one doesn't hold up other requests. */
export function* batchesOf<Item>(items: readonly Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) yield items.slice(start, start + BATCH_SIZE);
}

/** One array per field, as `unnest` takes them. */
export function columnsOf<Row>(rows: Row[], fields: (keyof Row)[]): unknown[][] {
  return fields.map((field) => rows.map((row) => row[field]));
}
