import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildChallenge, buildLeaderboardRow } from '../../../dev/fixtures/challenges';
import { buildPage } from '../../../dev/fixtures/pages';
import { renderApp } from '../../../dev/testing/renderApp';

it.each([
  [1, 'on a podium', ['Second M.', 'First M.', 'Third M.']],
  [2, 'in rows', ['First M.', 'Second M.', 'Third M.']],
])('at a font scale of %i renders the leaders %s', async (fontScale, _, expectedNames) => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const challenge = buildChallenge();
  const rows = ['First M.', 'Second M.', 'Third M.'].map((name, index) =>
    buildLeaderboardRow({ name, rank: index + 1 }),
  );

  renderApp({
    url: `/challenges/${challenge.id}/leaderboard`,
    replies: {
      'GET /challenges/{id}': challenge,
      'GET /challenges/{id}/leaderboard': buildPage(rows),
    },
  });

  const names = await screen.findAllByText(/ M\.$/);
  expect(names.map(({ props }) => props.children)).toEqual(expectedNames);
});
