// A tour leaves the shop, calls at one place in each slot in turn, and returns.
// Places are numbers, and the shop is 0.

export type Tour = readonly number[];

export interface Puzzle {
  miles(from: number, to: number): number;
  /** For each slot, the places that may fill it. Slots that can trade places share one list. */
  slots: readonly (readonly number[])[];
}

const shop = 0;

/** The exact search doubles in work with each further place that can trade slots. */
const mostForExactSearch = 12;

/** Far more than a real day uses up. It keeps an absurd one from freezing the phone. */
const mostTrials = 100_000;

/** A smaller difference is rounding, as between a loop and its mirror image. */
const negligibleMiles = 1e-6;

function lengthOf({ miles }: Puzzle, tour: Tour): number {
  let total = 0;
  let here = shop;
  for (const place of tour) {
    total += miles(here, place);
    here = place;
  }
  return total + miles(here, shop);
}

function nearestFirst({ miles, slots }: Puzzle): Tour {
  const visited = new Set<number>();
  let here = shop;
  for (const choices of slots) {
    const from = here;
    here = choices
      .filter(place => !visited.has(place))
      .reduce((best, place) =>
        miles(from, place) < miles(from, best) ? place : best,
      );
    visited.add(here);
  }
  return Array.from(visited);
}

interface Path {
  end: number;
  miles: number;
  /** One bit for each of the current choices that the path has called at. */
  taken: number;
  before?: Path;
}

/* eslint-disable no-bitwise */

/** Held and Karp's method: of the paths through the same places to the same end, keep the shortest. */
function shortest({ miles, slots }: Puzzle): Tour {
  let paths: Path[] = [{ end: shop, miles: 0, taken: 0 }];
  for (const choices of slots) {
    const all = (1 << choices.length) - 1;
    const longer = new Map<number, Path>();
    for (const before of paths) {
      choices.forEach((end, index) => {
        const bit = choices.length > 1 ? 1 << index : 0;
        if (before.taken & bit) return;
        // Once a list is used up, its bits are free for the next.
        const taken = bit ? (before.taken | bit) % all : before.taken;
        const key = taken * mostForExactSearch + index;
        const length = before.miles + miles(before.end, end);
        if (length < (longer.get(key)?.miles ?? Infinity)) {
          longer.set(key, { end, miles: length, taken, before });
        }
      });
    }
    paths = Array.from(longer.values());
  }

  const whole = (path: Path) => path.miles + miles(path.end, shop);
  const tour: number[] = [];
  let path = paths.reduce((best, other) =>
    whole(other) < whole(best) ? other : best,
  );
  for (; path.before; path = path.before) tour.unshift(path.end);
  return tour;
}

/* eslint-enable no-bitwise */

/** Every tour made by reversing a stretch of tradable slots, or by carrying its ends across. */
function* variationsOf(
  slots: Puzzle['slots'],
  latest: () => Tour,
): Generator<Tour> {
  for (const choices of new Set(slots)) {
    const tradable = slots.flatMap((other, slot) =>
      other === choices ? slot : [],
    );
    for (let from = 0; from < tradable.length; from++) {
      for (let to = from + 2; to <= tradable.length; to++) {
        const tour = latest();
        const stretch = tradable.slice(from, to);
        const places = stretch.map(slot => tour[slot] ?? shop);
        const rotated = [1, -1, 2, -2].map(by => [
          ...places.slice(by),
          ...places.slice(0, by),
        ]);
        for (const order of [...rotated, places.reverse()]) {
          const varied = [...tour];
          stretch.forEach(
            (slot, index) => (varied[slot] = order[index] ?? shop),
          );
          yield varied;
        }
      }
    }
  }
}

function improved(puzzle: Puzzle, start: Tour): Tour {
  let best = { tour: start, length: lengthOf(puzzle, start) };
  let trials = 0;
  for (let previous; previous !== best;) {
    previous = best;
    for (const tour of variationsOf(puzzle.slots, () => best.tour)) {
      if (++trials > mostTrials) return best.tour;
      const length = lengthOf(puzzle, tour);
      if (length < best.length - negligibleMiles) best = { tour, length };
    }
  }
  return best.tour;
}

/** The nearest-stop order, unless a strictly shorter one is found. */
export function bestTour(puzzle: Puzzle, present: Tour): Tour {
  const nearest = nearestFirst(puzzle);
  const shorter = (tour: Tour, rival: Tour) =>
    lengthOf(puzzle, rival) < lengthOf(puzzle, tour) - negligibleMiles
      ? rival
      : tour;
  return puzzle.slots.every(choices => choices.length <= mostForExactSearch)
    ? shorter(nearest, shortest(puzzle))
    : improved(puzzle, shorter(nearest, present));
}
