/**
 * The root key of each feature's queries. A feature appends to its own root, and invalidates
 * another feature's data by that feature's root.
 */
export const queryKeys = {
  events: ['events'],
  home: ['home'],
};

export function invalidateQueryKeys(queryClient, keys) {
  return Promise.all(keys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
