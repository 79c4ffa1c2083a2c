import { setLocaleSource } from '@/lib/locale/locale';

import { formatFormSummary } from './formSummary';
import { buildField, buildForm } from '../../../dev/fixtures/forms';
import { createLocaleSource } from '../../../dev/services/localeSource';

const submittedAt = '2040-01-05T12:00:00Z';
const jonas = { name: 'Jonas Morgan', submittedAt };
const maja = { name: 'Maja Morgan', submittedAt: null };

beforeAll(() => setLocaleSource(createLocaleSource('en-GB')));

it.each([
  ['By tomorrow · 1 question', {}],
  ['Sent on Thu 5 Jan', { submittedAt }],
  ['By tomorrow · Sent for Jonas', { family: [jonas, maja] }],
  ['Sent for Jonas and Maja', { family: [jonas, { ...maja, submittedAt }] }],
])('formatFormSummary returns %j', (expectedText, overrides) => {
  jest.useFakeTimers({ now: new Date(2040, 0, 9) });
  const form = buildForm([buildField('Phone')], { dueOn: '2040-01-10', ...overrides });

  expect(formatFormSummary(form, new Date())).toBe(expectedText);
});
