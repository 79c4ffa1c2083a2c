import { findClashes } from '@/lib/agenda/clashes';
import { listParticipants } from '@/lib/agenda/participants';
import { findTarget } from '@/lib/navigation/modules';

/**
 * @typedef {object} AgendaItem An entry with what its row shows besides.
 * @property {import('@/lib/queries/agenda').AgendaEntry} entry
 * @property {import('@/lib/api/schema').components['schemas']['MembershipResponse']} membership
 * @property {import('@/lib/agenda/participants').Participant[]} participants
 * @property {number | null} reminderOffsetMin
 */

function buildDueEntry(dueItem) {
  const { type, id, title } = dueItem;
  return { type, id, title, startsAt: null, endsAt: null, detail: dueItem };
}

/**
 * Returns the entries and due items of all `agendas`, which come from useAgendas.
 *
 * @returns {AgendaItem[]}
 */
export function listAgendaItems(agendas) {
  return agendas.flatMap(({ membership, data: { entries, dueItems = [] }, reminderPlans }) => {
    const offsets = new Map(reminderPlans.map((plan) => [plan.targetId, plan.reminderOffsetMin]));
    const dueEntries = dueItems.filter(({ type }) => findTarget(type)).map(buildDueEntry);
    return [...entries, ...dueEntries]
      .map((entry) => ({
        entry,
        membership,
        participants: listParticipants(entry, membership.id),
        reminderOffsetMin: offsets.get(entry.id) ?? null,
      }))
      .filter(({ participants }) => participants.length > 0);
  });
}

/**
 * Returns each of `plans` that overlaps `item` for one of its participants, once.
 *
 * @param {AgendaItem} item
 */
export function listItemClashes({ entry, membership, participants }, plans) {
  if (entry.startsAt === null) return [];
  const { timeZone } = membership.tenant;
  const clashes = participants.flatMap((participant) =>
    findClashes(plans, entry.detail, { participant, timeZone }),
  );
  return [...new Map(clashes.map((clash) => [clash.id, clash])).values()];
}
