import { parseIdentifier } from './identifier';

it.each([
  [' Member@Example.org ', { email: 'member@example.org' }],
  ['abcd-efgh-jkmn', { inviteCode: 'ABCDEFGHJKMN' }],
  [' ABCD EFGH–JKMN\n', { inviteCode: 'ABCDEFGHJKMN' }],
  ['member@', null],
  ['', null],
])('parses %j as %j', (text, expected) => {
  expect(parseIdentifier(text)).toEqual(expected);
});
