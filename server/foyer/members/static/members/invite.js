// The invite code is in the URL fragment, which the server never receives.
const INVITE_CODE_PATTERN = /^[A-Z0-9-]{1,32}$/;

const inviteCode = window.location.hash.slice(1);
if (INVITE_CODE_PATTERN.test(inviteCode)) {
  document.getElementById('invite-code').textContent = inviteCode;
  document.getElementById('open-app').href += `?invite=${inviteCode}`;
  document.getElementById('code-section').hidden = false;
}
