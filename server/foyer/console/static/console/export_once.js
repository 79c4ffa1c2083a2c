// A download leaves the page open, so the second click of a double click would start another.
document.addEventListener('click', (event) => {
  if (event.detail > 1 && event.target.closest('[data-export]')) event.preventDefault();
});
