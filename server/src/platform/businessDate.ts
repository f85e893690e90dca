/** Returns a function that gives the date in a zone. Dates change on a whole minute, so it is worked out once in each. */
export function businessDate(timeZone: string, clock: () => Date): () => string {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  let known = { minute: NaN, date: '' };
  return () => {
    const now = clock();
    const minute = Math.floor(now.getTime() / 60_000);
    if (minute !== known.minute) {
      const [month, day, year] = format.format(now).split('/');
      known = { minute, date: `${year}-${month}-${day}` };
    }
    return known.date;
  };
}
