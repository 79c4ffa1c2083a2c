// Submitting offline would replace the form, and what was typed, with the browser's error page.
// `navigator.onLine` is not read: it is also false on a machine that reaches only a local server.
const offlineMessage = document.querySelector('#offline-message');

window.addEventListener('offline', () => {
  offlineMessage.hidden = false;
});

for (const eventType of ['online', 'pageshow']) {
  window.addEventListener(eventType, () => {
    offlineMessage.hidden = true;
  });
}

function blockOfflineSubmit(event) {
  if (offlineMessage.hidden) return;
  event.preventDefault();
  // The form's own listener would turn off the warning about unsaved changes.
  event.stopPropagation();
  offlineMessage.animate({ opacity: [0.3, 1] }, 400);
}

document.addEventListener('submit', blockOfflineSubmit, { capture: true });
