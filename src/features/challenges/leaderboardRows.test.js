import { listPodiumRows } from './leaderboardRows';

it.each([
  [[30, 20, 20, 10], 3],
  [[30, 20, 10], 3],
  [[30, 20, 10, 10], 0],
  [[30, 20, 0], 0],
  [[30, 20], 0],
])('with totals %j puts %i rows on the podium', (totals, expectedCount) => {
  const rows = totals.map((total) => ({ total, rank: totals.indexOf(total) + 1 }));

  expect(listPodiumRows(rows)).toHaveLength(expectedCount);
});
