import createClient from 'openapi-fetch';

import { getLocaleSettings } from '../locale/locale';

/** @import { Client, ClientPathsWithMethod, FetchOptions, MethodResponse } from 'openapi-fetch' */
/** @import { paths } from './schema' */

/** @typedef {'get' | 'post' | 'put' | 'patch' | 'delete'} HttpMethod */

/**
 * @template {HttpMethod} Method
 * @typedef {ClientPathsWithMethod<Client<paths>, Method>} ApiPath
 */

/**
 * @template {HttpMethod} Method
 * @template {ApiPath<Method>} Path
 * @typedef {FetchOptions<paths[Path][Method]>} RequestOptions
 */

/**
 * `undefined` for an operation that answers 204.
 *
 * @template {HttpMethod} Method
 * @template {ApiPath<Method>} Path
 * @typedef {[MethodResponse<Client<paths>, Method, Path>] extends [never]
 *   ? undefined : MethodResponse<Client<paths>, Method, Path>} ResponseBody
 */

/**
 * @template {HttpMethod} Method
 * @typedef {<Path extends ApiPath<Method>>(path: Path, options?: RequestOptions<Method, Path>)
 *   => Promise<ResponseBody<Method, Path>>} ApiMethod
 */

/** @typedef {ReturnType<typeof createApiClient>} ApiClient */

/** The server renders text in this language and zone, and stores both with a push token. */
function getLocaleHeaders() {
  const { languageTag, timeZone } = getLocaleSettings();
  return { 'Accept-Language': languageTag, ...(timeZone && { 'X-Time-Zone': timeZone }) };
}

/**
 * Returns `get`, `post`, `put`, `patch` and `delete`. They take openapi-fetch's arguments,
 * resolve with the response body and reject with an ApiError.
 *
 * @param {(send: (headers: object) => Promise<any>) => Promise<any>} runWithCredentials
 *   Calls `send` with the credential headers.
 */
export function createApiClient(apiUrl, connection, runWithCredentials = (send) => send({})) {
  /** Calls `send` with the headers of every request. Uploads and downloads call it directly. */
  function runAuthorized(send) {
    return runWithCredentials((headers) => send({ ...getLocaleHeaders(), ...headers }));
  }

  const client = createClient({
    baseUrl: apiUrl,
    async fetch(request) {
      const body = (await request.text()) || undefined;
      return runAuthorized((headers) =>
        connection.sendRequest(request.url, {
          method: request.method,
          headers: { ...Object.fromEntries(request.headers), ...headers },
          body,
        }),
      );
    },
  });

  /**
   * @template {HttpMethod} Method
   * @param {Method} method
   * @returns {ApiMethod<Method>}
   */
  function bindMethod(method) {
    return async (path, options) => (await client.request(method, path, options)).data;
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    runAuthorized,
  };
}
