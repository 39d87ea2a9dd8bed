/** Returns the first `count` of `items` in the order of `compare`, without sorting all of them. */
export function selectSmallest(items, count, compare) {
  const smallest = [];
  for (const item of items) {
    if (smallest.length === count && compare(item, smallest[count - 1]) >= 0) continue;
    smallest.push(item);
    smallest.sort(compare).splice(count);
  }
  return smallest;
}
