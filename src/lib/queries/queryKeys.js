// A target's keys start with its type, so invalidation and patches find them without a registry.

export const AGENDA_KEY = ['agenda'];
export const HOME_KEY = ['home'];
/**
 * Only the reminder sync fetches these, for all memberships in one request. Their `dataUpdatedAt`
 * is the time of their last change.
 */
export const REMINDER_PLANS_KEY = ['reminderPlans'];

/** The key of a paged list of `type`. Without `parameters`, the prefix of all such lists. */
export function getListKey(type, ...parameters) {
  return [type, 'list', ...parameters];
}

/** The prefix of every detail key of `type`. */
export function getDetailsKey(type) {
  return [type, 'detail'];
}

/** The key of one item's detail. The agenda fills these, so that its items open offline. */
export function getDetailKey(type, id) {
  return [...getDetailsKey(type), id];
}
