/** The entries of `after` that differ from `before`: all that an edit carries. */
export function changedFields<Fields extends object>(
  before: { [Key in keyof Fields]?: unknown },
  after: Fields,
): Partial<Fields> {
  const changed = Object.entries(after).filter(
    ([key, value]) => value !== undefined && value !== before[key as keyof Fields],
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}
