/**
 * Returns the data of `query`, cached data included, unless the server now answers 404.
 *
 * @template Data
 * @param {{data: Data, error: {status?: number} | null}} query
 * @returns {Data | undefined}
 */
export function getAvailableData(query) {
  return query.error?.status === 404 ? undefined : query.data;
}
