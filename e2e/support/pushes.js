/** Returns the push that the server would send for the member's newest record of `kind`. */
export async function buildDemoPush(member, kind) {
  const { memberships } = await member.callApi('GET', '/me');
  const { results } = await member.callApi('GET', '/notifications');
  const membership = memberships.find(({ tenantId }) => tenantId === member.tenantId);
  return { ...results.find((record) => record.kind === kind), membershipId: membership.id };
}

/** Calls a method of the PushGateway stand-in, such as 'emitPush' or 'emitTap'. */
export function callPushGateway(page, methodName, argument) {
  return page.evaluate(
    ([name, value]) => window.foyerDev.services.pushGateway[name](value),
    [methodName, argument],
  );
}

/** Call before opening the app. Resolves once the server has subscribed the page's socket. */
export function waitForLiveSocket(page) {
  return new Promise((resolve) => {
    page.on('websocket', (socket) => {
      if (socket.url().endsWith('/live')) socket.once('framereceived', resolve);
    });
  });
}

/** Opens the app as Alex, and resolves with that member once live updates arrive. */
export async function openLiveApp({ page, demo }, path) {
  const [, member] = await Promise.all([waitForLiveSocket(page), demo.openApp('alex', path)]);
  return member;
}
