import { screen } from '@testing-library/react-native';

import { getDueState } from './dueState';
import { buildAccount } from '../../../dev/fixtures/account';
import { buildAsset } from '../../../dev/fixtures/assets';
import { buildGuardianMembership } from '../../../dev/fixtures/families';
import { buildPage } from '../../../dev/fixtures/pages';
import { renderApp } from '../../../dev/testing/renderApp';

it.each([
  ['2030-01-09', 'overdue'],
  ['2030-01-10', 'dueSoon'],
  ['2030-01-17', 'dueSoon'],
  ['2030-01-18', 'notDue'],
  [null, 'notDue'],
])('at 23:59 on 2030-01-10 classifies dueBack=%s as %s', (dueBack, expectedStatus) => {
  expect(getDueState(dueBack, new Date(2030, 0, 10, 23, 59)).status).toBe(expectedStatus);
});

function renderAsset(dueBack, getUrl) {
  jest.useFakeTimers({ now: new Date(2030, 0, 10, 12) });
  const asset = buildAsset({ dueBack });
  renderApp({
    url: getUrl(asset),
    replies: { 'GET /assets': buildPage([asset]), 'GET /assets/{id}': asset },
  });
}

it.each([
  ['2030-01-09', '1 day overdue'],
  ['2030-01-10', 'Due today'],
  ['2030-01-11', 'Due tomorrow'],
  ['2030-01-13', 'Due in 3 days'],
])('on 2030-01-10 lists dueBack=%s as %s', async (dueBack, expectedLabel) => {
  renderAsset(dueBack, () => '/my-assets');

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['2030-01-09', '1 day overdue'],
  ['2030-01-30', 'In 20 days'],
  [null, 'No return date'],
])('on 2030-01-10 renders the detail of dueBack=%s with %s', async (dueBack, expectedLabel) => {
  renderAsset(dueBack, ({ id }) => `/my-assets/${id}`);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  ['/my-assets', 'For Jonas · RRC-0142 · Good'],
  ['/my-assets/[id]', 'For Jonas'],
])('%s names the dependant who holds an asset', async (route, expectedText) => {
  const guardian = buildGuardianMembership();
  const asset = buildAsset({ dependantId: guardian.dependants[0].id });

  renderApp({
    url: route.replace('[id]', asset.id),
    account: buildAccount({ memberships: [guardian] }),
    replies: { 'GET /assets': buildPage([asset]), 'GET /assets/{id}': asset },
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
