/**
 * The root key of each feature's queries. A feature appends to its own root, and invalidates
 * another feature's data by that feature's root.
 */
export const queryKeys = {
  agenda: ['agenda'],
  assets: ['assets'],
  bookings: ['bookings'],
  challenges: ['challenges'],
  events: ['events'],
  files: ['files'],
  forms: ['forms'],
  home: ['home'],
  knowledge: ['knowledge'],
  locations: ['locations'],
  meetings: ['meetings'],
  news: ['news'],
  notifications: ['notifications'],
  privacy: ['privacy'],
  search: ['search'],
  visits: ['visits'],
};

/** The key of one item's detail. The agenda fills these, so that its items open offline. */
export function getDetailKey(rootKey, id) {
  return [...rootKey, 'detail', id];
}

export function invalidateQueryKeys(queryClient, keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
