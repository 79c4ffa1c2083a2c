import { setLocaleSource } from '@/lib/locale/locale';

import { formatAnswer, getInputKey, validateInputs } from './answers';
import { describeFieldChange, listOrphanedAnswers } from './formChanges';
import { buildField, buildForm } from '../../../dev/fixtures/forms';
import { createLocaleSource } from '../../../dev/services/localeSource';

const choiceField = buildField('Size', 'choice', { options: ['S', 'M'] });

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
