import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true })).addSchema(openApi, 'openapi');

function assertMatchesSchema(description, definition, body) {
  const reference = definition?.content?.['application/json']?.schema.$ref;
  if (reference && !ajv.validate(`openapi${reference}`, body)) {
    throw new Error(`${description} does not match openapi.json: ${ajv.errorsText()}`);
  }
}

function findPathTemplate(pathname) {
  if (pathname in openApi.paths) return pathname;
  return Object.keys(openApi.paths).find((template) =>
    new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(pathname),
  );
}

class ErrorReply {
  constructor(status, body) {
    this.status = status;
    this.body = body;
  }
}

export function buildErrorReply(status, code, fieldErrors) {
  return new ErrorReply(status, { code, detail: code, fieldErrors });
}

/**
 * An injected `fetch` that holds no business rules. Requests and replies are validated against
 * openapi.json, and a mismatch is added to `violations`.
 *
 * `setReply('GET /events/{id}', reply)` takes a body, a buildErrorReply, or a function of the
 * request that returns either; a function that throws is a network failure. An operation with
 * no reply answers 501.
 */
export function createFakeBackend() {
  const replies = new Map([['GET /health', null]]);
  const requests = [];
  const violations = [];

  function validateBody(...args) {
    try {
      assertMatchesSchema(...args);
    } catch (error) {
      violations.push(error.message);
    }
  }

  async function resolveReply(request, operation) {
    const reply = replies.has(request.name)
      ? replies.get(request.name)
      : buildErrorReply(501, 'reply_not_set');
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (result instanceof ErrorReply) return result;
    return { status: Number(Object.keys(operation.responses)[0]), body: result };
  }

  async function handleRequest(url, { method, headers, body: bodyText }) {
    const { pathname, searchParams } = new URL(url);
    const template = findPathTemplate(pathname);
    const operation = openApi.paths[template]?.[method.toLowerCase()];
    if (!operation) violations.push(`${method} ${pathname} is not in openapi.json`);

    const name = `${method} ${template}`;
    const request = {
      name,
      pathname,
      headers,
      query: Object.fromEntries(searchParams),
      body: bodyText && JSON.parse(bodyText),
    };
    requests.push(request);
    validateBody(`Request ${name}`, operation.requestBody, request.body ?? {});

    const { status, body } = await resolveReply(request, operation);
    validateBody(
      `Reply to ${name}`,
      operation.responses[status] ?? operation.responses.default,
      body,
    );
    return { status, text: async () => (body ? JSON.stringify(body) : '') };
  }

  return {
    fetch: handleRequest,
    violations,
    setReply: (name, reply) => replies.set(name, reply),
    listRequests: (name) => requests.filter((request) => !name || request.name === name),
  };
}
