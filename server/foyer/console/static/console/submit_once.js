// A second submit would discard the first response, whose session cookie the server cannot replay.
let isSubmitted = false;

document.addEventListener('submit', (event) => {
  if (isSubmitted) event.preventDefault();
  isSubmitted = true;
});

// The Back button can restore this page with its state.
window.addEventListener('pageshow', () => {
  isSubmitted = false;
});
