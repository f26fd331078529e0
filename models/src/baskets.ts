// The cheapest ways to buy a list. Here a bid is its place among the bids, earliest first, and a cost is in hundredths.

/** For each bid, what each item costs from it: Infinity where it gave no price. Every item has a price from someone. */
export type Costs = readonly Float64Array[];

export interface BasketPick {
  /** In rising order. */
  bids: number[];
  cost: number;
}

/** Past this many bids, trying every three takes too long. */
const MOST_BIDS_FOR_THREE = 50;
/** Only ties among many bids on many lines need this many steps. The basket is then still the cheapest. */
const MOST_TIE_STEPS = 20_000;

const cheaperOf = (a: Float64Array, b: Float64Array): Float64Array => a.map((cost, item) => Math.min(cost, b[item]!));

/** The cost of taking each item from the cheaper of the two, or anything from `bound` up if it is no less than that. */
function costUpTo(bound: number, a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let item = 0; item < a.length && sum < bound; item++) sum += Math.min(a[item]!, b[item]!);
  return sum;
}

/** The cheapest basket of exactly `size` bids that costs less than `bound`. Of equals, the earliest is found first. */
function cheapestOfSize(costs: Costs, size: number, bound: number): BasketPick | undefined {
  let best: BasketPick | undefined;
  function extend(bids: number[], soFar: Float64Array): void {
    for (let bid = (bids.at(-1) ?? -1) + 1; bid < costs.length; bid++) {
      if (bids.length + 1 < size) {
        extend([...bids, bid], cheaperOf(soFar, costs[bid]!));
        continue;
      }
      const toBeat = best?.cost ?? bound;
      const cost = costUpTo(toBeat, soFar, costs[bid]!);
      if (cost < toBeat) best = { bids: [...bids, bid], cost };
    }
  }
  extend([], new Float64Array(costs[0]!.length).fill(Infinity));
  return best;
}

function isBetterPick(a: number[], b: number[]): boolean {
  const differing = a.findIndex((bid, index) => bid !== b[index]);
  return a.length === b.length ? differing >= 0 && a[differing]! < b[differing]! : a.length < b.length;
}

/** The fewest bids, and then the earliest, that include one of each group. */
function fewestCovering(groups: number[][]): number[] {
  let best: number[] | undefined;
  let steps = 0;
  function cover(bids: number[], open: number[][]): void {
    const [smallest] = open;
    if (!smallest) {
      const sorted = [...bids].sort((a, b) => a - b);
      if (!best || isBetterPick(sorted, best)) best = sorted;
      return;
    }
    for (const bid of smallest) {
      if (best && (bids.length >= best.length || ++steps > MOST_TIE_STEPS)) return;
      cover(
        [...bids, bid],
        open.filter((group) => !group.includes(bid)),
      );
    }
  }
  cover(
    [],
    [...groups].sort((a, b) => a.length - b.length),
  );
  return best ?? [];
}

/** The cheapest basket from one bid, from two, from three and from any number, each only if it saves over those before. */
export function cheapestBaskets(costs: Costs): BasketPick[] {
  if (!costs[0]?.length) return [];
  const baskets: BasketPick[] = [];
  const toBeat = (): number => baskets.at(-1)?.cost ?? Infinity;
  const lowest = costs.reduce(cheaperOf);
  const floor = lowest.reduce((sum, cost) => sum + cost, 0);

  for (const size of costs.length > MOST_BIDS_FOR_THREE ? [1, 2] : [1, 2, 3]) {
    const basket = floor < toBeat() && cheapestOfSize(costs, size, toBeat());
    if (basket) baskets.push(basket);
  }
  if (floor < toBeat()) {
    const bids = [...costs.keys()];
    const lowestBidders = Array.from(lowest, (cost, item) => bids.filter((bid) => costs[bid]![item] === cost));
    baskets.push({ bids: fewestCovering(lowestBidders), cost: floor });
  }
  return baskets;
}
