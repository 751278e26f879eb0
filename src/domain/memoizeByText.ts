const MAX_ENTRY_COUNT = 5_000;

/** Caches `compute` for each `text`. A full cache is cleared, which bounds its memory. */
export function memoizeByText<Output>(compute: (text: string) => Output): (text: string) => Output {
  const cache = new Map<string, Output>();
  return text => {
    let output = cache.get(text);
    if (output === undefined) {
      output = compute(text);
      if (cache.size >= MAX_ENTRY_COUNT) {
        cache.clear();
      }
      cache.set(text, output);
    }
    return output;
  };
}
