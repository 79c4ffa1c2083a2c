import { setLocaleSource } from '@/lib/locale/locale';

import { buildInputs, formatAnswer, getInputKey, validateInputs } from './answers';
import { describeFieldChange, listOrphanedAnswers } from './formChanges';
import { buildField, buildForm } from '../../../dev/fixtures/forms';
import { createLocaleSource } from '../../../dev/services/localeSource';

const choiceField = buildField('Size', 'choice', { options: ['S', 'M'] });
const amountField = buildField('Amount', 'number', { format: 'amount' });

function buildDraft(field, input) {
  return { form: buildForm([field]), inputs: { [getInputKey(field)]: input } };
}

beforeEach(() => setLocaleSource(createLocaleSource('en-GB')));

it('omits a blank optional answer without an error', () => {
  const field = buildField('Amount', 'number', { required: false });

  expect(validateInputs([field], buildDraft(field, ' ').inputs)).toEqual({
    answers: {},
    errors: {},
  });
});

it('treats a removed option as no answer', () => {
  const { errors } = validateInputs([choiceField], buildDraft(choiceField, 'XL').inputs);

  expect(errors).toEqual({ size: 'Choose an option to send this form.' });
});

it('formats a number without rounding it', () => {
  expect(formatAnswer(buildField('Amount', 'number'), 1234.56789)).toBe('1,234.56789');
});

it.each([
  [{}, null],
  [{ key: 'colour' }, 'This question is new.'],
  [{ label: 'Shirt size' }, 'This used to ask “Size”'],
  [{ kind: 'text' }, 'This now takes a different kind of answer.'],
  [{ required: false }, 'This is now optional.'],
  [{ options: ['S', 'M', 'L'] }, 'The options have changed.'],
  [{ options: ['S'] }, 'Your answer “M” is no longer an option.'],
])('describes the field change %j as %p', (changes, expected) => {
  const draft = buildDraft(choiceField, 'M');

  expect(describeFieldChange(draft, { ...choiceField, ...changes })).toBe(expected);
});

it('lists a text answer as orphaned when its field becomes a photo', () => {
  const draft = buildDraft(buildField('Boat'), 'Heron');

  const { answers } = listOrphanedAnswers(draft, buildForm([buildField('Boat', 'photo')]));

  expect(answers).toEqual({ boat: 'Heron' });
});

it.each([
  ['42.5', '42.50'],
  ['0.07', '0.07'],
  ['1,234', '1234.00'],
  ['999999999999.99', '999999999999.99'],
  ['1.005', undefined],
  ['1000000000000', undefined],
])('parses the amount %p as %p', (text, expected) => {
  const { answers } = validateInputs([amountField], buildDraft(amountField, text).inputs);

  expect(answers.amount).toBe(expected);
});

it('formats an amount with two decimals', () => {
  expect(formatAnswer(amountField, '1234.50')).toBe('1,234.50');
});

it('drops a removed option from several choices', () => {
  const field = { ...choiceField, format: 'multiple' };

  const { answers } = validateInputs([field], buildDraft(field, ['XL', 'M']).inputs);

  expect(answers).toEqual({ size: ['M'] });
});

it.each(['en-GB', 'de-DE', 'fr-FR'])('converts answers to inputs and back in %s', (languageTag) => {
  setLocaleSource(createLocaleSource(languageTag));
  const questions = [amountField, buildField('Weight', 'number'), buildField('Count', 'number')];
  const answers = { amount: '1234.50', weight: -1.234, count: 0 };

  expect(validateInputs(questions, buildInputs({ questions, answers })).answers).toEqual(answers);
});
