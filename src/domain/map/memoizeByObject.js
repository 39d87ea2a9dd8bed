/** Caches the result of `compute` for as long as its argument, an immutable object, is alive. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    let result = results.get(object);
    if (result === undefined) {
      result = compute(object);
      results.set(object, result);
    }
    return result;
  };
}
