/** Returns a Fisher–Yates shuffle of `items`. `getRandom` returns a number in [0, 1). */
export function shuffle<Item>(items: readonly Item[], getRandom = Math.random): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [shuffled[swapIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
