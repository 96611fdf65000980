import type {MonthlyMedian} from '../../types/price.types';

// Keeps the axis range above zero when all medians are equal.
const RANGE_MARGIN_RATIO = 0.01;
// Multiples of a power of ten whose halves are round too. The last one fits any range.
const STEP_FACTORS = [2, 4, 6, 10, 20];

/** `x` and `y` are percentages of the plot's size, from its top left corner. */
interface ChartPoint {
  month: string;
  x: number;
  y: number;
  /** The previous month has no median. */
  isAfterGap: boolean;
}

export interface ChartLayout {
  /** Highest first. Each is centered in an equal share of the height, as its label is. */
  ticks: {krwPerM2: number; y: number}[];
  points: ChartPoint[];
}

/** Returns round values such that `middle - step` to `middle + step` contains all `values`. */
function calculateAxis(values: number[]): {middle: number; step: number} {
  const minimum = Math.min(...values) * (1 - RANGE_MARGIN_RATIO);
  const maximum = Math.max(...values) * (1 + RANGE_MARGIN_RATIO);
  const unit = 10 ** Math.floor(Math.log10((maximum - minimum) / 2));
  const axes = STEP_FACTORS.map(factor => {
    const step = factor * unit;
    const lowest = Math.floor(minimum / (step / 2)) * (step / 2);
    return {middle: lowest + step, step};
  });
  return axes.filter(({middle, step}) => middle + step >= maximum)[0];
}

/** `medians` is oldest first, and at least one has a value. */
export function layoutPriceChart(
  medians: readonly MonthlyMedian[],
): ChartLayout {
  const {middle, step} = calculateAxis(
    medians.flatMap(({krwPerM2}) => krwPerM2 ?? []),
  );
  const tickValues = [middle + step, middle, middle - step];

  function toY(krwPerM2: number): number {
    return 50 - ((krwPerM2 - middle) / step) * (100 / tickValues.length);
  }

  const points = medians.flatMap(({month, krwPerM2}, index) => {
    if (krwPerM2 === null) {
      return [];
    }
    const x = ((index + 0.5) / medians.length) * 100;
    const isAfterGap = medians[index - 1]?.krwPerM2 === null;
    return {month, x, y: toY(krwPerM2), isAfterGap};
  });
  return {
    ticks: tickValues.map(krwPerM2 => ({krwPerM2, y: toY(krwPerM2)})),
    points,
  };
}
