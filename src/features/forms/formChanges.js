import { i18n } from '@/i18n';

import { getFieldType, getInputKey } from './answers';

/** Returns the text that says how `field` differs from the draft's copy of it, or null. */
export function describeFieldChange(draft, field) {
  const previous = draft.form.fields.find(({ key }) => key === field.key);
  const input = draft.inputs[getInputKey(field)];
  if (!previous) return i18n.t('forms.changes.added');
  const chosenOptions = field.options.length > 0 && input ? [input].flat() : [];
  const removedOption = chosenOptions.find((option) => !field.options.includes(option));
  if (removedOption) return i18n.t('forms.changes.optionRemoved', { answer: removedOption });
  if (previous.label !== field.label) {
    return i18n.t('forms.changes.label', { label: previous.label });
  }
  if (getFieldType(previous) !== getFieldType(field)) return i18n.t('forms.changes.kind');
  if (previous.required !== field.required) {
    return i18n.t(field.required ? 'forms.changes.required' : 'forms.changes.optional');
  }
  const hasSameOptions = JSON.stringify(previous.options) === JSON.stringify(field.options);
  return hasSameOptions ? null : i18n.t('forms.changes.options');
}

/** Returns the `questions` and `answers` of the draft that `form` has no field for. */
export function listOrphanedAnswers(draft, form) {
  const currentKeys = form.fields.map(getInputKey);
  const getInput = (field) => draft.inputs[getInputKey(field)];
  const questions = draft.form.fields.filter(
    (field) => getInput(field) && !currentKeys.includes(getInputKey(field)),
  );
  const answers = Object.fromEntries(questions.map((field) => [field.key, getInput(field)]));
  return { questions, answers };
}
