/** Caches `compute` for each immutable `input`, for as long as that `input` is reachable. */
export function memoizeByIdentity<Input extends object, Output extends object>(
  compute: (input: Input) => Output,
  cache = new WeakMap<Input, Output>(),
): (input: Input) => Output {
  return input => {
    let output = cache.get(input);
    if (!output) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}
