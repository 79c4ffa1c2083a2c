import { getDeferredPath } from './deepLinks';

it.each([
  ['foyer://events/1', 'signedOut', '/events/1'],
  ['foyer:///tasks?taskId=1', 'signedOut', '/tasks?taskId=1'],
  ['https://foyer.example.org/notifications', 'needsTenant', '/notifications'],
  ['foyer://sign-in?invite=1', 'ready', '/settings/organisations?invite=1'],
  ['foyer://sign-in?invite=1', 'signedOut', null],
  ['foyer://events/1', 'ready', null],
  ['exp+foyer://expo-development-client/?url=1', 'signedOut', null],
  ['foyer://', 'signedOut', null],
  [null, 'signedOut', null],
])('defers %s in phase %s to %s', (url, phase, expectedPath) => {
  expect(getDeferredPath(url, phase)).toBe(expectedPath);
});
