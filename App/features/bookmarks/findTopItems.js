/** Returns the `count` items with the highest `getScore(item)`, highest first, without sorting all of `items`. */
export function findTopItems(items, count, getScore) {
  const ranking = [];
  // Newer rows are stored later and tend to score higher, so a backward scan replaces fewer items.
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const score = getScore(items[index]);
    if (ranking.length === count && score <= ranking[count - 1].score) continue;
    const rank = ranking.findIndex((ranked) => ranked.score < score);
    ranking.splice(rank === -1 ? ranking.length : rank, 0, { item: items[index], score });
    if (ranking.length > count) ranking.pop();
  }
  return ranking.map(({ item }) => item);
}
