const INVITE_LINK_PATTERN = /\/sign-in\?invite=([\w-]+)/;

/** Returns the code of an invitation's deep link, and null for any other `url`. */
export function getInviteCode(url) {
  return url?.match(INVITE_LINK_PATTERN)?.[1] ?? null;
}
