import { i18n } from '@/i18n';
import { joinDetails } from '@/lib/locale/text';
import { formatShortDay } from '@/lib/time/dates';
import { formatDeadline } from '@/lib/time/deadlines';

import { describeFamilySubmissions } from './family';

/**
 * 'By Tue 12 Jan · 3 questions'. The deadline is omitted once no family member owes the form.
 *
 * @param {import('./api').Form} form
 */
export function formatFormSummary({ dueOn, fields, family = [], submittedAt }, now) {
  if (family.length === 0 && submittedAt) {
    return i18n.t('forms.family.sentOn', { day: formatShortDay(submittedAt) });
  }
  const isOwed = family.length === 0 || family.some((member) => !member.submittedAt);
  return joinDetails(
    isOwed && dueOn && formatDeadline(dueOn, now),
    describeFamilySubmissions(family) ?? i18n.t('forms.questionCount', { count: fields.length }),
  );
}
