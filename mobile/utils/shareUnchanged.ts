type Branch = Record<string, unknown>;

const isBranch = (value: unknown): value is Branch => typeof value === 'object' && value !== null;
const idOf = (item: unknown, index: number): unknown => (isBranch(item) && item.id) || index;

/** `next`, with every part that equals its counterpart in `previous` being that very object, so memoised rows stay put. */
export function shareUnchanged<Value>(previous: unknown, next: Value): Value {
  if (previous === next || !isBranch(previous) || !isBranch(next) || Array.isArray(previous) !== Array.isArray(next))
    return next;
  let shared: object;
  if (Array.isArray(previous) && Array.isArray(next)) {
    const byId = new Map(previous.map((item, index) => [idOf(item, index), item]));
    shared = next.map((item, index) => shareUnchanged(byId.get(idOf(item, index)), item));
  } else {
    shared = Object.fromEntries(
      Object.entries(next).map(([key, value]) => [key, shareUnchanged(previous[key], value)]),
    );
  }
  const entries = Object.entries(shared);
  const isSame =
    entries.length === Object.keys(previous).length &&
    entries.every(([key, value]) => key in previous && previous[key] === value);
  return (isSame ? previous : shared) as Value;
}
