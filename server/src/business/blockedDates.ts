import type { Queries } from '../platform/database';

export async function listBlockedDates(db: Queries): Promise<string[]> {
  const rows = await db.rows<{ date: string }>('select date from blocked_dates order by date', []);
  return rows.map(({ date }) => date);
}

export async function setDateBlocked(
  tx: Queries,
  date: string,
  blocked: boolean,
): Promise<{ date: string; blocked: boolean }> {
  await tx.run(
    blocked
      ? 'insert into blocked_dates values ($1) on conflict do nothing'
      : 'delete from blocked_dates where date = $1',
    [date],
  );
  return { date, blocked };
}
