import type { Transaction } from './database';

/** Waits for every other transaction that took the lock of this name. */
export async function takeLock(tx: Transaction, name: string): Promise<void> {
  await tx.run('select pg_advisory_xact_lock(hashtextextended($1, 0))', [name]);
}

/** An expression: the rows of `select`, in its order, as a JSON array. */
export function jsonArray(select: string): string {
  return `(select coalesce(json_agg(item), '[]') from (${select}) item)`;
}

/** An expression: the only row of `select` as a JSON object, or null. */
export function jsonObject(select: string): string {
  return `(select row_to_json(item) from (${select}) item)`;
}

/** Collects the values of a statement whose conditions vary. `bind` returns each value's placeholder. */
export function parameters(): { values: unknown[]; bind(value: unknown): string } {
  const values: unknown[] = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}
