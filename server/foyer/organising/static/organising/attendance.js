const REQUEST_TIMEOUT_MS = 15000;
const FAILURE_TEXT = 'Not saved. Check your connection and tap again, or reload the page.';

/** Sets the state that `checkbox` shows, and returns the event's new summary. */
async function postAttendance({ form, value, checked }) {
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'X-CSRFToken': form.elements.csrfmiddlewaretoken.value },
    body: new URLSearchParams({ membership_id: value, is_present: checked }),
    // The request completes even if the organiser opens another page at once.
    keepalive: true,
    // The console redirects after a refusal, and when the session has ended.
    redirect: 'error',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`POST ${form.action} returned status=${response.status}.`);
  return (await response.json()).summary;
}

async function saveAttendance(checkbox) {
  const errorElement = checkbox.closest('li').querySelector('[role=alert]');
  errorElement.textContent = '';
  checkbox.ariaBusy = 'true';
  try {
    checkbox.form.elements.summary.value = await postAttendance(checkbox);
  } catch {
    checkbox.checked = !checkbox.checked;
    errorElement.textContent = FAILURE_TEXT;
  } finally {
    checkbox.ariaBusy = 'false';
  }
}

for (const checkbox of document.querySelectorAll('input[form=attendance]')) {
  checkbox.addEventListener('click', (event) => {
    // Two requests for one member could arrive in either order.
    if (checkbox.ariaBusy === 'true') event.preventDefault();
    else saveAttendance(checkbox);
  });
}
