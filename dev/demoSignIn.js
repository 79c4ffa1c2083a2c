/** The real code flow against the development server, reading the code from its mailbox. */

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
  const message = (await listMail(apiUrl, email)).find(({ subject }) =>
    subject.includes('sign-in code'),
  );
  return message.body.match(/\d{6}/)[0];
}

export async function obtainTokens(apiUrl, email) {
  const { signInId } = await requestJson(`${apiUrl}/auth/start`, { body: { email } });
  const code = await readSignInCode(apiUrl, email);
  return requestJson(`${apiUrl}/auth/verify`, { body: { signInId, code } });
}
