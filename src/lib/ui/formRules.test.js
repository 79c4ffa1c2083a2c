import { requireText } from './formRules';

const { validate } = requireText('Required');

it.each(['', ' ', '\u200b', '\u2060 \u3164'])('rejects invisible text %j', (text) => {
  expect(validate(text)).toBe('Required');
});

it('accepts one visible character of any script', () => {
  expect(validate('李')).toBe(true);
});
