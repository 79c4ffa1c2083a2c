import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { toDayKey } from '@/lib/dates';

import { getDueState } from './dueState';
import { buildAsset } from '../../../dev/fixtures/assets';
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

it.each([
  [-1, '1 day overdue'],
  [0, 'Due today'],
  [1, 'Due tomorrow'],
  [3, 'Due in 3 days'],
])('labels an asset due in %i days as %s', async (dayOffset, expectedLabel) => {
  const buildReply = () =>
    buildPage([buildAsset({ dueBack: toDayKey(addDays(new Date(), dayOffset)) })]);

  renderApp({ url: '/my-assets', replies: { 'GET /assets': buildReply } });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
