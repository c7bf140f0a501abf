/** Binary search: returns the index of the first of the sorted `items` that fails `isBefore`, or their count. */
export function findPartitionPoint(items, isBefore) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}
