import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';
import { buildAgenda, buildAgendaEntry } from '../fixtures/agenda';
import { buildTask } from '../fixtures/tasks';

export const task = buildTask();

export function buildTaskAgenda(tasks) {
  return buildAgenda(tasks.map((item) => buildAgendaEntry('task', item)));
}

/** Renders the app on Tasks at the local time `now`. Other options go to renderApp. */
export async function renderTasks({
  tasks = [task],
  now = '2023-01-10T12:00',
  replies,
  ...options
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const app = renderApp({
    url: '/tasks',
    replies: { 'GET /agenda': buildTaskAgenda(tasks), ...replies },
    ...options,
  });
  await screen.findByText('Next 60 days', { includeHiddenElements: true });
  await advanceTime(500);
  return app;
}
