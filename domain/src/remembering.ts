/** `compute`, with up to `max` of its results kept. */
export function remembering<Result>(max: number, compute: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined) {
      if (results.size >= max) results.clear();
      result = compute(text);
      results.set(text, result);
    }
    return result;
  };
}
