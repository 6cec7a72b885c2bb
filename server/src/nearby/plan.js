import { quartersOf, WORLD } from "./cells.js";
import { positionOf, POSTS_PER_SAMPLE } from "./density.js";

// A cover reaches a little past its circle, so that rounding loses no post on the edge.
const MARGIN_KM = 1e-6;
// Cells narrow towards a pole, where a small circle would touch tens of thousands.
const MAX_CUTS = 64;
// Starting one more index scan costs about as much as reading this many posts.
const POSTS_PER_SEEK = 12;

/** The quarters of `cell`, each with the part `from..to` of the sample that lies in it. */
function split(cell, centre, sample) {
  let { from } = cell;
  return quartersOf(cell, centre).map((quarter) => {
    quarter.from = from;
    from = positionOf(sample, quarter.first + quarter.size, from, cell.to);
    quarter.to = from;
    return quarter;
  });
}

const postsIn = ({ from, to }) => (to - from) * POSTS_PER_SAMPLE;

// Counting each cell at its far edge errs wide, which makes a second round rare.
function radiusHolding(cells, wanted) {
  let held = 0;
  const enough = cells
    .filter(postsIn)
    .sort((a, b) => a.farKm - b.farKm)
    .find((cell) => (held += postsIn(cell)) >= wanted);
  return enough?.farKm ?? Infinity;
}

/** Joins cells into ranges, reading through a gap where that is cheaper than a new scan. */
function toRanges(cells, scansPerRange) {
  // A stale sample may show as empty a gap that is full by now, so long gaps stay gaps.
  const longestGap = cells.reduce((sum, cell) => sum + cell.size, 0);
  const ranges = [];
  for (const { first, size, from, to } of cells) {
    const last = ranges.at(-1);
    const joins =
      last &&
      first - last.high <= longestGap &&
      postsIn({ from: last.to, to: from }) <= POSTS_PER_SEEK * scansPerRange;
    if (joins) Object.assign(last, { high: first + size - 1, to });
    else ranges.push({ low: first, high: first + size - 1, to });
  }
  return ranges;
}

/**
 * The smallest circle within `area` that should hold `wanted` posts, and geohash
 * ranges that are sure to cover it. Cells are cut finer where the sample is dense,
 * so a city just outside the circle is not read. They hold `sampled` of the sample.
 */
export function planSearch(area, sample, wanted, scansPerRange) {
  let { radiusKm } = area;
  let cells = [{ ...WORLD, from: 0, to: sample.length }];
  // Cut a cell that is large beside the circle, or crowded and near its edge.
  const isTooCoarse = (cell) =>
    cell.size > 1 &&
    (cell.farKm - cell.nearKm > radiusKm * 1.5 ||
      (postsIn(cell) > wanted / 10 && cell.farKm > radiusKm * 0.7));

  let coarse = new Set(cells);
  while (coarse.size > 0 && coarse.size <= MAX_CUTS) {
    const finer = [];
    for (const cell of cells) {
      if (coarse.has(cell)) finer.push(...split(cell, area, sample));
      else finer.push(cell);
    }
    radiusKm = Math.min(radiusKm, radiusHolding(finer, wanted));
    cells = finer.filter((cell) => cell.nearKm <= radiusKm + MARGIN_KM);
    coarse = new Set(cells.filter(isTooCoarse));
  }
  return {
    radiusKm,
    ranges: toRanges(cells, scansPerRange),
    sampled: cells.reduce((sum, { from, to }) => sum + to - from, 0),
  };
}
