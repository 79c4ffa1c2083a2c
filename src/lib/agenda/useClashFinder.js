import { useMemo } from 'react';

import { findClashes, listPlans } from './clashes';
import { useCachedAgendas } from './useCachedAgendas';
import { useTenant } from '../session/hooks';

/**
 * Returns a function from a period of the active organisation to the plans that overlap it, in all
 * organisations: the member's own plans, or those of `dependant`. `options` are useCachedAgendas's.
 *
 * @returns {(period: import('./clashes').Period, dependant?: {name: string} | null) =>
 *   import('./clashes').Clash[]}
 */
export function useClashFinder(options) {
  const agendas = useCachedAgendas(options);
  const { timeZone } = useTenant();
  return useMemo(() => {
    const plans = listPlans(agendas);
    return (period, dependant) => findClashes(plans, period, { participant: dependant, timeZone });
  }, [agendas, timeZone]);
}
