import createClient from 'openapi-fetch';

/**
 * Returns `get`, `post`, `put`, `patch` and `delete`. They take openapi-fetch's arguments,
 * resolve with the response body and reject with an ApiError.
 *
 * @param {(send: (headers: object) => Promise<any>) => Promise<any>} runAuthorized
 *   Calls `send` with the credential headers. Uploads and downloads call it directly.
 */
export function createApiClient(apiUrl, connection, runAuthorized = (send) => send({})) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({
    baseUrl: apiUrl,
    async fetch(request) {
      const body = (await request.text()) || undefined;
      return runAuthorized((credentialHeaders) =>
        connection.sendRequest(request.url, {
          method: request.method,
          headers: { ...Object.fromEntries(request.headers), ...credentialHeaders },
          body,
        }),
      );
    },
  });

  const bindMethod = (method) => async (path, options) =>
    (await client[method](path, options)).data;
  return {
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    put: bindMethod('PUT'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
    runAuthorized,
  };
}
