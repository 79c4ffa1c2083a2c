// Back loads a form again, with a new token and version, and the browser fills in what was typed.
// If that was already saved, sending it again would pass the server's checks for repeats and
// conflicts. Such a form is opened afresh instead. One that was not saved keeps its values.
const SAVE_TIME_KEY = 'console.savedAt';

document.addEventListener('submit', (event) => {
  if (event.defaultPrevented || event.target.method !== 'post') return;
  history.replaceState({ submittedAt: Date.now() }, '');
});

if (document.querySelector('.console-message.success')) {
  sessionStorage.setItem(SAVE_TIME_KEY, Date.now());
}

const [navigationEntry] = performance.getEntriesByType('navigation');
const isSaved = history.state?.submittedAt < Number(sessionStorage.getItem(SAVE_TIME_KEY));
if (navigationEntry?.type === 'back_forward' && isSaved) {
  history.replaceState(null, '');
  location.replace(location.pathname + location.search);
}
