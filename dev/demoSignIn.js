/** The real code flow against the development server, reading the code from its mailbox. */

const CODE_PATTERN = /code (?:is )?(\d{6})/;

export async function requestJson(url, { body, headers, method = body ? 'POST' : 'GET' } = {}) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${url} returned status=${response.status}: ${text.slice(0, 500)}`);
  return text ? JSON.parse(text) : null;
}

export function listMail(apiUrl, email) {
  return requestJson(`${apiUrl}/dev/mailbox?to=${encodeURIComponent(email)}`);
}

export async function readSignInCode(apiUrl, email) {
  const message = (await listMail(apiUrl, email)).find(({ body }) => CODE_PATTERN.test(body));
  return message.body.match(CODE_PATTERN)[1];
}

export async function obtainTokens(apiUrl, email) {
  const { signInId } = await requestJson(`${apiUrl}/auth/start`, { body: { email } });
  const code = await readSignInCode(apiUrl, email);
  return requestJson(`${apiUrl}/auth/verify`, { body: { signInId, code } });
}
