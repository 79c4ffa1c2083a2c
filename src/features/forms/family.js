import { i18n } from '@/i18n';
import { formatList, getFirstName } from '@/lib/locale/text';
import { useMembership } from '@/lib/session/hooks';

/** 'For Maja', or undefined without `dependantId`. A draft can outlive its guardianship. */
export function useDependantLabel(dependantId) {
  const dependant = useMembership().dependants.find(({ id }) => id === dependantId);
  if (dependant) return i18n.t('forms.family.for', { name: getFirstName(dependant.name) });
  return dependantId ? i18n.t('forms.family.forFormerDependant') : undefined;
}

/** 'Sent for Jonas and Maja', or undefined if the form was sent for no family member. */
export function describeFamilySubmissions(family = []) {
  const names = family
    .filter(({ submittedAt }) => submittedAt)
    .map(({ name }) => getFirstName(name));
  return names.length > 0
    ? i18n.t('forms.family.sentFor', { names: formatList(names) })
    : undefined;
}
