import { i18n } from '@/i18n';

import { IconLabel } from './ui';

/** 'Overlaps with Design critique', for one or more `clashes`. */
function formatClashes([{ title }, ...otherClashes]) {
  const count = otherClashes.length;
  return i18n.t(count === 0 ? 'clashes.withPlan' : 'clashes.withPlans', { title, count });
}

/** One line for the `clashes` of useClashFinder, or nothing. `label` replaces their titles. */
export function ClashWarning({ clashes, label }) {
  if (clashes.length === 0) return null;
  return (
    <IconLabel
      icon="alert-triangle"
      label={label ?? formatClashes(clashes)}
      color="warning"
      weight="bold"
    />
  );
}
