import { i18n } from '@/i18n';

import { IconLabel } from './ui';

/** 'Overlaps with Design critique', for one or more `clashes`. */
export function formatClashes([{ title }, ...otherClashes]) {
  const count = otherClashes.length;
  return i18n.t(count === 0 ? 'clashes.withPlan' : 'clashes.withPlans', { title, count });
}

/** One line for the `clashes` of useClashFinder. Renders nothing when there are none. */
export function ClashWarning({ clashes }) {
  if (clashes.length === 0) return null;
  return (
    <IconLabel icon="alert-triangle" label={formatClashes(clashes)} color="warning" weight="bold" />
  );
}
