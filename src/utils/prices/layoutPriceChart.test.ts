import {layoutPriceChart} from './layoutPriceChart';

function layoutValues(values) {
  return layoutPriceChart(
    values.map((krwPerM2, index) => ({month: `2026-0${index + 1}`, krwPerM2})),
  );
}

it('uses round tick values', () => {
  const {ticks} = layoutValues([5_900_000, 6_480_000]);

  expect(ticks.map(tick => tick.krwPerM2)).toEqual([
    6_600_000, 6_200_000, 5_800_000,
  ]);
});

it.each([
  [[4_018_556]],
  [[5_000_000, 5_000_000]],
  [[900_000, null, 31_000_000]],
])('keeps the points of %j between the outer ticks', values => {
  const {ticks, points} = layoutValues(values);

  const pointYs = points.map(point => point.y);
  expect(Math.min(...pointYs)).toBeGreaterThan(ticks[0].y);
  expect(Math.max(...pointYs)).toBeLessThan(ticks[2].y);
});

it('marks the point that follows a month without transactions', () => {
  const {points} = layoutValues([5_000_000, 5_100_000, null, 5_200_000]);

  expect(points.map(point => point.isAfterGap)).toEqual([false, false, true]);
});
