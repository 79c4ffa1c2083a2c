/** Returns the data of `query`, cached data included, unless the server now answers 404. */
export function getAvailableData(query) {
  return query.error?.status === 404 ? undefined : query.data;
}
